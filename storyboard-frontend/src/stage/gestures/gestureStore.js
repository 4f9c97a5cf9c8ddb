import { create } from 'zustand';

export const NO_GESTURE = { isEditing: false, handleId: null, readout: null, draft: null };

/** What the finger is doing now. Only the overlays listen, so the screen is not rendered again as it moves. */
export const useGesture = create(() => NO_GESTURE);
