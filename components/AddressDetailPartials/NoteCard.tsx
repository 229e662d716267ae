import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import AppText from '../Reusable/AppText';

type NoteCardProps = {note: string};

const NoteCard = ({note}: NoteCardProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View style={[styles.card, {backgroundColor: colors.background}]}>
      <AppText variant="captionStrong" color={colors.accent}>
        {t('address.yourNote')}
      </AppText>
      <AppText>{note}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.button,
  },
});

export default NoteCard;
