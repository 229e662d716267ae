import SearchIcon from 'lucide-static/icons/search.svg';
import ClearIcon from 'lucide-static/icons/x.svg';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import AppTextInput, {type AppTextInputProps} from './AppTextInput';
import Card from './Card';
import Icon from './Icon';
import IconButton from './IconButton';

/** Long enough for a pasted postal address. */
const MAX_QUERY_LENGTH = 200;

type SearchFieldProps = AppTextInputProps & {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Shown at the right edge, inside the field. */
  accessory?: ReactNode;
};

const SearchField = ({label, accessory, ...inputProps}: SearchFieldProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Card
      style={[
        styles.field,
        {borderColor: isFocused ? colors.accent : colors.border},
      ]}>
      <Icon source={SearchIcon} color={colors.textMuted} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={ClearIcon}
          label={t('common.clearSearch')}
          color={colors.textMuted}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {accessory}
    </Card>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    paddingLeft: 12,
    borderWidth: 1.5,
  },
  input: {flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, marginLeft: 10},
});

export default SearchField;
