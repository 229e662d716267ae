import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {NUMERIC_SETTING_RANGES} from '../../models/settings';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {changeSettings} from '../../redux/slices/settingsSlice';
import type {IconSource} from '../Reusable/Icon';
import ValueSlider from '../Reusable/ValueSlider';
import SettingsRowContent from './SettingsRowContent';

type SliderRowProps = {
  setting: keyof typeof NUMERIC_SETTING_RANGES;
  icon: IconSource;
};

const SliderRow = ({setting, icon}: SliderRowProps) => {
  const {t, i18n} = useTranslation();
  const dispatch = useStoreDispatch();
  const value = useStoreSelector(state => state.settings[setting]);
  const label = t(`settings.labels.${setting}`);
  const numberText = value.toLocaleString(i18n.language);
  const valueText =
    setting === 'maxLabels'
      ? numberText
      : t('common.meters', {value: numberText});

  return (
    <View style={styles.row}>
      {/* The slider itself announces the label and the value. */}
      <View aria-hidden>
        <SettingsRowContent
          icon={icon}
          label={label}
          value={valueText}
          isValueStrong
        />
      </View>
      <ValueSlider
        {...NUMERIC_SETTING_RANGES[setting]}
        label={label}
        value={value}
        valueText={valueText}
        onChange={nextValue => dispatch(changeSettings({[setting]: nextValue}))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingTop: 14, paddingBottom: 2, paddingHorizontal: 16},
});

export default SliderRow;
