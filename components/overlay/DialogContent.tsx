import type { ReactNode } from 'react';

import { Button, Column, Message } from '../ui';

export interface DialogOptions {
  title: string;
  body?: string;
  artwork?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogContentProps extends DialogOptions {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogContent({
  title,
  body,
  artwork,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogContentProps): ReactNode {
  return (
    <Column gap="xl">
      <Message title={title} body={body} artwork={artwork} />
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        {cancelLabel !== undefined && (
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        )}
      </Column>
    </Column>
  );
}
