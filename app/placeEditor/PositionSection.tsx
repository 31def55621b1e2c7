import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/app/AppContext';
import { AnnouncedMessage } from '@/app/shared/AnnouncedMessage';
import { BLOCKER_TEXTS } from '@/app/shared/blockerTexts';
import { Button } from '@/components/common/Button';
import { Section } from '@/components/common/Section';
import type { Position, RadiusM } from '@/domain/place';
import { findPosition, type PositionFailure } from '@/services/findPosition';

import { PositionCard } from './PositionCard';

const FAILURE_MESSAGES: Record<PositionFailure, string> = {
  locationOff: BLOCKER_TEXTS.locationOff.message,
  approximate: BLOCKER_TEXTS.locationApproximate.message,
  denied: 'Outing is not allowed to use your location. Allow it in your phone’s settings.',
  notFound: 'Your position could not be found. Move near a window or go outside, then try again.',
};

interface PositionSectionProps {
  position: Position | null;
  radiusM: RadiusM;
  error: string | undefined;
  onChange: (position: Position) => void;
}

export function PositionSection({
  position,
  radiusM,
  error,
  onChange,
}: PositionSectionProps): ReactElement {
  const { locator, links, screenReader } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  async function locatePhone(): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    setIsLocating(true);
    const result = await findPosition(locator);
    setIsLocating(false);
    if ('failure' in result) return setFailure(result.failure);
    screenReader.announce('Position set');
    onChange(result.position);
  }

  const settingsAction = { label: 'Open settings', onPress: links.openSystemSettings };
  return (
    <Section label="Position">
      <PositionCard position={position} radiusM={radiusM} isLocating={isLocating} />
      <Button
        label="Use current location"
        glyph="crosshairs-gps"
        disabled={isLocating}
        onPress={() => void locatePhone()}
      />
      {failure ? (
        <AnnouncedMessage
          message={FAILURE_MESSAGES[failure]}
          action={failure === 'notFound' ? undefined : settingsAction}
        />
      ) : (
        !isLocating && <AnnouncedMessage message={error} />
      )}
    </Section>
  );
}
