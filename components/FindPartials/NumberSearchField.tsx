import LettersIcon from 'lucide-static/icons/case-sensitive.svg';
import NumbersIcon from 'lucide-static/icons/hash.svg';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import {useIsLargeText} from '../../context/useFontScale';
import AppText from '../Reusable/AppText';
import Icon from '../Reusable/Icon';
import SearchField from '../Reusable/SearchField';
import Touchable from '../Reusable/Touchable';

type NumberSearchFieldProps = {
  query: string;
  onChangeQuery(query: string): void;
};

/** Opens with the number pad; its button switches to letters and back. */
const NumberSearchField = ({query, onChangeQuery}: NumberSearchFieldProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const [inputMode, setInputMode] = useState<'numeric' | 'text'>('numeric');
  const nextMode = inputMode === 'numeric' ? 'text' : 'numeric';

  return (
    <SearchField
      // iOS keeps the open keyboard when the mode of a focused input changes.
      key={inputMode}
      autoFocus
      inputMode={inputMode}
      label={t(isLargeText ? 'find.shortSearchLabel' : 'find.searchLabel')}
      value={query}
      onChangeText={onChangeQuery}
      accessory={
        <Touchable
          accessibilityLabel={t(`find.keyboard.${nextMode}.label`)}
          onPress={() => setInputMode(nextMode)}
          style={[styles.modeButton, {backgroundColor: colors.accentTint}]}>
          {isLargeText ? (
            <Icon
              source={nextMode === 'text' ? LettersIcon : NumbersIcon}
              size={28}
              color={colors.accent}
            />
          ) : (
            <AppText variant="smallStrong" color={colors.accent}>
              {t(`find.keyboard.${nextMode}.caption`)}
            </AppText>
          )}
        </Touchable>
      }
    />
  );
};

const styles = StyleSheet.create({
  modeButton: {
    minWidth: 52,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.button - 1,
  },
});

export default NumberSearchField;
