import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onClose, children }) {
  const { t } = useTranslation();

  function confirmAndClose() {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button variant="danger" label={confirmLabel} onPress={confirmAndClose} />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <Text color="textSecondary">{message}</Text>
    </Sheet>
  );
}
