import type { ReactNode } from 'react';
import { Button } from './button';
import { Failure } from './failure';
import { Sheet } from './sheet';
import { Text } from './text';

/** How a request to the server is going. A mutation fits. */
interface Attempt {
  isPending: boolean;
  error: unknown;
}

interface Props {
  title: string;
  explanation?: string;
  confirmLabel: string;
  isDangerous?: boolean;
  attempt?: Attempt;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  explanation,
  confirmLabel,
  isDangerous,
  attempt,
  onConfirm,
  onClose,
  children,
}: Props) {
  return (
    <Sheet title={title} holdsForm={children !== undefined} onClose={onClose}>
      {explanation !== undefined && <Text tone="softInk">{explanation}</Text>}
      {children}
      <Failure error={attempt?.error} />
      <Button
        label={confirmLabel}
        look={isDangerous ? 'danger' : 'primary'}
        busy={attempt?.isPending}
        onPress={onConfirm}
      />
      <Button label="Cancel" look="plain" onPress={onClose} />
    </Sheet>
  );
}
