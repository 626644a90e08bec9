import { View } from 'react-native';

import { Button, type ButtonAction } from './button';
import { Card } from './card';
import { IconButton } from './icon-button';
import { SeverityIcon, type Severity } from './severity-icon';
import { Text } from './text';

type NoticeCardProps = {
  severity?: Severity;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  onDismiss?: () => void;
};

export function NoticeCard({
  severity = 'info',
  title,
  message,
  action,
  secondaryAction,
  onDismiss,
}: NoticeCardProps) {
  return (
    <Card>
      <View className="flex-row items-start gap-3 py-0.5">
        <SeverityIcon severity={severity} />
        <View accessible aria-live="polite" className="flex-1 gap-0.5">
          <Text variant="label">{title}</Text>
          {message ? <Text tone="muted">{message}</Text> : null}
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            label={`Dismiss ${title}`}
            size={20}
            onPress={onDismiss}
            className="-m-3"
          />
        )}
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="outline" {...secondaryAction} />}
    </Card>
  );
}
