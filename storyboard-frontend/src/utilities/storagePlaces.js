export const STORAGE_PLACES = [
    { value: 'local', label: 'Device', icon: 'cellphone' },
    { value: 'cloud', label: 'Cloud', icon: 'cloud-outline' },
    { value: 'filehost', label: 'File host', icon: 'nas' },
];
