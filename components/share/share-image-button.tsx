import { useState, type RefObject } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';

type ShareImageButtonProps = {
  imageRef: RefObject<View | null>;
};

export function ShareImageButton({ imageRef }: ShareImageButtonProps) {
  const { sharing } = useRuntime().services;
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage() {
    setIsSharing(true);
    try {
      await sharing.shareViewImage(imageRef, 'Share Wi-Fi');
    } catch {
      showToast('The image couldn’t be shared. Try again, or let your guest scan the screen.', {
        severity: 'error',
      });
    }
    setIsSharing(false);
  }

  return <Button label="Share image" icon="share-social-outline" loading={isSharing} onPress={shareImage} />;
}
