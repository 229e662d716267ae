import GuideIcon from 'lucide-static/icons/navigation.svg';
import {useTranslation} from 'react-i18next';
import type {Destination} from '../../models/destination';
import {useStartGuidance} from '../ArPartials/useStartGuidance';
import Button from '../Reusable/Button';

type GuideButtonProps = {destination: Destination};

const GuideButton = ({destination}: GuideButtonProps) => {
  const {t} = useTranslation();
  const startGuidance = useStartGuidance();

  return (
    <Button
      label={t('common.guideMe')}
      icon={GuideIcon}
      variant="secondary"
      isCompact
      onPress={() => startGuidance(destination)}
    />
  );
};

export default GuideButton;
