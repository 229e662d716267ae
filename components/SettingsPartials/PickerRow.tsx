import {useTranslation} from 'react-i18next';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {
  openSheet,
  type SettingPickerRequest,
} from '../../redux/slices/sheetSlice';
import type {IconSource} from '../Reusable/Icon';
import SettingsRow from './SettingsRow';

type PickerRowProps = {
  setting: SettingPickerRequest['setting'];
  icon: IconSource;
};

const PickerRow = ({setting, icon}: PickerRowProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const value = useStoreSelector(state => state.settings[setting]);

  return (
    <SettingsRow
      icon={icon}
      label={t(`settings.labels.${setting}`)}
      value={t(`settings.options.${value}`)}
      onPress={() => dispatch(openSheet({kind: 'settingPicker', setting}))}
    />
  );
};

export default PickerRow;
