import EmptyState from './EmptyState.js';
import ScreenFrame from './ScreenFrame.js';

/** Stands in for a screen that threw. Without it a phone would close the app, and drop any edit not yet written. */
export default function ScreenFault({ error, resetErrorBoundary }) {
    return (
        <ScreenFrame title="">
            <EmptyState
                icon="alert-circle-outline"
                title="This screen could not be shown"
                message={error.message}
                buttons={[{ label: 'Try again', onPress: () => resetErrorBoundary() }]}
            />
        </ScreenFrame>
    );
}
