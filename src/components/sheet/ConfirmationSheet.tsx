import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from './Sheet';
import { useCurrentSheet } from './SheetContext';

interface ConfirmationSheetProps {
  title: string;
  detail: string;
  cancelLabel: string;
  confirmLabel: string;
  onConfirm(): unknown;
}

/** Asks before a destructive action. */
export function ConfirmationSheet(props: ConfirmationSheetProps) {
  const { closeSheet } = useCurrentSheet();

  function handleConfirm() {
    closeSheet();
    return props.onConfirm();
  }

  return (
    <Sheet
      title={props.title}
      footer={
        <ButtonRow>
          <Button label={props.cancelLabel} onPress={closeSheet} />
          <Button
            variant="danger"
            label={props.confirmLabel}
            onPress={handleConfirm}
            testID="confirm-button"
          />
        </ButtonRow>
      }
    >
      <AppText>{props.detail}</AppText>
    </Sheet>
  );
}
