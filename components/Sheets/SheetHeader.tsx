import CloseIcon from 'lucide-static/icons/x.svg';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../assets/tokens';
import {useTheme} from '../../context/ThemeContext';
import AppText from '../Reusable/AppText';
import IconButton from '../Reusable/IconButton';

type SheetHeaderProps = {
  title?: string;
  accessory?: ReactNode;
  onClose(): void;
  children?: ReactNode;
};

const SheetHeader = ({
  title,
  accessory,
  onClose,
  children,
}: SheetHeaderProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  return (
    <View style={styles.header}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </AppText>
          {accessory}
          <IconButton
            icon={CloseIcon}
            label={t('common.close')}
            color={colors.textMuted}
            onPress={onClose}
          />
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingTop: 22,
    paddingBottom: 6,
    paddingHorizontal: SCREEN_MARGIN,
    gap: 6,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  title: {flex: 1},
});

export default SheetHeader;
