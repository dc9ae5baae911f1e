import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Screen } from '../navigation/Screen';
import { EmptyState } from '../ui/EmptyState';

function Failure({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon={CircleAlert}
        title="This screen could not be shown"
        text="Your records and drafts are safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Keeps one screen's fault from taking the rest of the app with it. */
export function Boundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={Failure}>{children}</ErrorBoundary>;
}
