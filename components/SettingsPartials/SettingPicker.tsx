import {Picker} from '@react-native-picker/picker';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {FONT_FAMILY, radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import {changeSettings} from '../../redux/slices/settingsSlice';

type SettingPickerProps = {
  setting: 'language' | 'miniMapSize';
  options: {value: string; label: string}[];
};

/** A wheel on iOS, and a dropdown in an outlined field on Android. */
const SettingPicker = ({setting, options}: SettingPickerProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useStoreDispatch();
  const selectedValue = useStoreSelector(state => state.settings[setting]);
  const itemColors = {color: colors.text, backgroundColor: colors.surface};

  return (
    <View
      style={
        Platform.OS !== 'ios' && [styles.field, {borderColor: colors.accent}]
      }>
      <Picker
        mode="dropdown"
        accessibilityLabel={t(`settings.labels.${setting}`)}
        selectedValue={selectedValue}
        onValueChange={value => dispatch(changeSettings({[setting]: value}))}
        dropdownIconColor={colors.accent}
        style={[styles.picker, itemColors]}
        itemStyle={{color: colors.text}}>
        {options.map(({value, label}) => (
          <Picker.Item
            key={value}
            value={value}
            label={label}
            style={itemColors}
          />
        ))}
      </Picker>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {paddingHorizontal: 10, borderWidth: 2, borderRadius: radii.button},
  picker: {
    minHeight: 52,
    borderWidth: 0,
    fontFamily: FONT_FAMILY,
    fontSize: 17,
  },
});

export default SettingPicker;
