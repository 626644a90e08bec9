import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { StatusDot } from '@/components/ui/status-dot';
import { Text } from '@/components/ui/text';
import type { PermissionName } from '@/domain/permissions';

import { usePermission } from './use-permission';

type PermissionRowProps = {
  name: PermissionName;
  isOptional?: boolean;
};

/** Renders nothing on a phone that does not have the permission. */
export function PermissionRow({ name, isOptional = false }: PermissionRowProps) {
  const { status, icon, label, title, reason, request, openSettings } = usePermission(name);
  if (status === 'notRequired') return null;

  const isGranted = status === 'granted';
  const statusText = isGranted ? 'Allowed' : 'Not allowed';
  const deniedTone = isOptional ? 'muted' : 'warning';

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} />
        <View accessible aria-label={`${label}: ${statusText}`} className="flex-1">
          <Text variant="label">{label}</Text>
          <View className="flex-row items-center gap-1.5">
            <StatusDot tone={isGranted ? 'success' : deniedTone} />
            <Text variant="caption" tone="muted" className="shrink">
              {statusText}
            </Text>
          </View>
        </View>
        {isGranted ? (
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
            onPress={request}
          />
        )}
      </View>
      <Text variant="caption" tone="muted">
        {reason}
      </Text>
    </Card>
  );
}
