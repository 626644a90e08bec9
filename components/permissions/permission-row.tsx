import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { StatusLabel } from '@/components/ui/status-label';
import { Text } from '@/components/ui/text';
import type { PermissionName } from '@/domain/permissions';
import { useHasLargeText } from '@/hooks/use-scaled-window-width';

import { usePermission } from './use-permission';

type PermissionRowProps = {
  name: PermissionName;
  isOptional?: boolean;
};

/** Renders nothing on a phone that does not have the permission. */
export function PermissionRow({ name, isOptional = false }: PermissionRowProps) {
  const { status, icon, label, title, reason, requestPermission, openSettings } = usePermission(name);
  const hasLargeText = useHasLargeText();
  if (status === 'notRequired') return null;

  const isGranted = status === 'granted';
  const statusText = isGranted ? 'Allowed' : 'Not allowed';
  const deniedTone = isOptional ? 'muted' : 'warning';
  const button = isGranted ? (
    <Button
      label="Change"
      accessibilityLabel={`Change ${label}`}
      variant="text"
      compact
      onPress={openSettings}
      className="-mr-2"
    />
  ) : (
    <Button
      label="Allow"
      accessibilityLabel={title}
      variant={isOptional ? 'outline' : 'primary'}
      compact
      onPress={requestPermission}
    />
  );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <StatusLabel title={label} status={statusText} tone={isGranted ? 'success' : deniedTone} />
        {!hasLargeText && button}
      </View>
      <Text variant="caption" tone="muted">
        {reason}
      </Text>
      {hasLargeText && button}
    </Card>
  );
}
