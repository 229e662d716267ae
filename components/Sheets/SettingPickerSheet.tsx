import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStoreDispatch} from '../../redux/hooks/storeHooks';
import {
  closeSheet,
  type SettingPickerRequest,
} from '../../redux/slices/sheetSlice';
import Button from '../Reusable/Button';
import AppearanceOptions from '../SettingsPartials/AppearanceOptions';
import LanguageOptions from '../SettingsPartials/LanguageOptions';
import MiniMapSizeOptions from '../SettingsPartials/MiniMapSizeOptions';
import Sheet from './Sheet';

const OPTIONS_COMPONENTS = {
  appearance: AppearanceOptions,
  language: LanguageOptions,
  miniMapSize: MiniMapSizeOptions,
};

type SettingPickerSheetProps = {request: SettingPickerRequest};

/** A choice applies at once; Done only closes the sheet. */
const SettingPickerSheet = ({request}: SettingPickerSheetProps) => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const Options = OPTIONS_COMPONENTS[request.setting];

  return (
    <Sheet title={t(`settings.labels.${request.setting}`)}>
      <View style={styles.content}>
        <Options />
        <Button
          label={t('settings.done')}
          onPress={() => dispatch(closeSheet())}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({content: {gap: 16}});

export default SettingPickerSheet;
