import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../Reusable/ConfirmDialog';

type DiscardDialogProps = {onDiscard(): void; onCancel(): void};

const DiscardDialog = ({onDiscard, onCancel}: DiscardDialogProps) => {
  const {t} = useTranslation();

  return (
    <ConfirmDialog
      title={t('saved.discard.title')}
      message={t('saved.discard.message')}
      confirmLabel={t('saved.discard.confirm')}
      cancelLabel={t('saved.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
};

export default DiscardDialog;
