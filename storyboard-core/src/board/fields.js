/** What a board can say about a shot. With none chosen, it shows the camera view only. */
export const BOARD_FIELDS = [
    { id: 'number', label: 'Shot number' },
    { id: 'heading', label: 'Scene heading' },
    { id: 'size', label: 'Size' },
    { id: 'sensor', label: 'Sensor' },
    { id: 'lens', label: 'Lens' },
    { id: 'ratio', label: 'Ratio' },
    { id: 'height', label: 'Camera height' },
    { id: 'fStop', label: 'F-stop' },
    { id: 'move', label: 'Move' },
    { id: 'duration', label: 'Duration' },
    { id: 'notes', label: 'Notes' },
    { id: 'lines', label: 'Script lines' },
    { id: 'plan', label: 'Overhead plan' },
];

export const USUAL_FIELDS = ['number', 'heading', 'size', 'sensor', 'lens', 'ratio', 'move', 'notes', 'lines'];
