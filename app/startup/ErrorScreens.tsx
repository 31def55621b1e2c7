import type { ComponentProps, ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScrollPage } from '@/components/common/ScrollPage';
import { StuckDoor } from '@/components/illustrations/StuckDoor';

const LOAD_ERRORS = {
  unreadable: {
    title: 'Your checklist could not be read',
    message:
      'Nothing has been changed or deleted. Close Outing completely, then open it again. ' +
      'If that does not help, free up some storage and restart your phone.',
  },
  newerFormat: {
    title: 'Outing needs an update',
    message:
      'Your checklist was saved by a newer version. Nothing has been changed or deleted. ' +
      'Update Outing to open it.',
  },
};

function ErrorScreen(props: Omit<ComponentProps<typeof EmptyState>, 'illustration'>): ReactElement {
  return (
    <Screen>
      <ScrollPage>
        <EmptyState illustration={<StuckDoor />} {...props} />
      </ScrollPage>
    </Screen>
  );
}

export function LoadErrorScreen({ status }: { status: keyof typeof LOAD_ERRORS }): ReactElement {
  return <ErrorScreen {...LOAD_ERRORS[status]} />;
}

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ErrorScreen
      title="Something went wrong"
      message="That screen could not be shown. Everything you have saved is safe."
    >
      <Button label="Back to checklist" variant="primary" onPress={() => resetErrorBoundary()} />
    </ErrorScreen>
  );
}
