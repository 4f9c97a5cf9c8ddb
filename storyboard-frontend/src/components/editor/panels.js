import CameraPanel, { CameraTabs } from '../camera/CameraPanel.js';
import FrameReadout from '../camera/FrameReadout.js';
import FramingPanel from '../camera/FramingPanel.js';
import ScriptPanel from '../script/ScriptPanel.js';
import AddPanel from './AddPanel.js';
import InspectorPanel from './inspector/InspectorPanel.js';
import LightingPanel from './LightingPanel.js';
import ObjectsPanel from './ObjectsPanel.js';
import StylePanel from './StylePanel.js';

/**
 * What the sheet can hold. Those with a `button` are on the action bar, in this order. A tall one also takes the
 * shot bar's room. A `Note` stands beside the title, and a `Heading` in its place.
 */
export const PANELS = {
    library: {
        title: 'Add to the set',
        Panel: AddPanel,
        button: { icon: 'plus-circle-outline', label: 'Add' },
        isTall: true,
    },
    framing: {
        title: 'Frame it for me',
        Panel: FramingPanel,
        Note: FrameReadout,
        button: { icon: 'account-box-outline', label: 'Frame' },
    },
    camera: {
        title: 'Camera',
        Panel: CameraPanel,
        Heading: CameraTabs,
        button: { icon: 'camera-iris', label: 'Camera' },
    },
    lighting: { title: 'Light', Panel: LightingPanel, button: { icon: 'spotlight-beam', label: 'Light' } },
    objects: {
        title: 'Objects',
        Panel: ObjectsPanel,
        button: { icon: 'format-list-bulleted', label: 'Objects' },
        isForViewers: true,
    },
    script: {
        title: 'Script',
        Panel: ScriptPanel,
        button: { icon: 'script-text-outline', label: 'Script' },
        isForViewers: true,
    },
    style: { title: 'Style', Panel: StylePanel },
    inspector: { title: 'Inspector', Panel: InspectorPanel },
};
