import { useEffect, useState } from 'react';
import { library } from '../storage/library.js';
import { SessionContext, useSessionState } from '../utilities/projectHooks.js';
import Busy from './Busy.js';
import EmptyState from './EmptyState.js';
import ScreenFrame from './ScreenFrame.js';

function WhileThere({ children }) {
    const goneMessage = useSessionState((state) => state.goneMessage);
    if (!goneMessage) return children;
    return (
        <ScreenFrame title="">
            <EmptyState icon="alert-circle-outline" title="This project is no longer here" message={goneMessage} />
        </ScreenFrame>
    );
}

/** Keeps a project open while mounted, and gives its session to the hooks in projectHooks.js. */
export default function OpenProject({ projectId, children }) {
    const [opened, setOpened] = useState({});
    useEffect(() => {
        let isMounted = true;
        const opening = library.open(projectId);
        opening.then(
            (session) => isMounted && setOpened({ projectId, session }),
            (error) => isMounted && setOpened({ projectId, error }),
        );
        return () => {
            isMounted = false;
            opening.then(
                (session) => session.close(),
                () => {},
            );
        };
    }, [projectId]);

    const { session, error } = opened.projectId === projectId ? opened : {};
    if (session)
        return (
            <SessionContext value={session}>
                <WhileThere>{children}</WhileThere>
            </SessionContext>
        );
    return (
        <ScreenFrame title="">
            {error ? (
                <EmptyState
                    icon="alert-circle-outline"
                    title="This project could not be opened"
                    message={error.message}
                />
            ) : (
                <Busy label="Opening the project" />
            )}
        </ScreenFrame>
    );
}
