import GuideIcon from 'lucide-static/icons/navigation.svg';
import {useTranslation} from 'react-i18next';
import Button from '../Reusable/Button';

type GuideButtonProps = {onPress(): void};

const GuideButton = ({onPress}: GuideButtonProps) => {
  const {t} = useTranslation();

  return (
    <Button
      label={t('common.guideMe')}
      icon={GuideIcon}
      variant="secondary"
      isCompact
      onPress={onPress}
    />
  );
};

export default GuideButton;
