import {useNavigation} from '@react-navigation/native';
import LockIcon from 'lucide-static/icons/lock.svg';
import {useTranslation} from 'react-i18next';
import AppText from '../Reusable/AppText';
import Button from '../Reusable/Button';

type ReadOnlyTextProps = {text: string; editLabel: string};

/** Replaces an editor's form in free mode. */
const ReadOnlyText = ({text, editLabel}: ReadOnlyTextProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <AppText selectable isMuted={text === ''}>
        {text || t('saved.noNote')}
      </AppText>
      <Button
        label={editLabel}
        icon={LockIcon}
        onPress={() => navigation.navigate('Paywall')}
      />
    </>
  );
};

export default ReadOnlyText;
