import type { ComponentProps, ReactElement } from 'react';

import { FieldMessage } from '@/components/common/FieldMessage';

import { useAnnouncement } from './useAnnouncement';

/** A `FieldMessage` that the screen reader speaks when it appears or changes. */
export function AnnouncedMessage(props: ComponentProps<typeof FieldMessage>): ReactElement {
  useAnnouncement(props.message);
  return <FieldMessage {...props} />;
}
