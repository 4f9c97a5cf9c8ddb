/** TextField props for what is typed exactly: addresses, names of accounts, codes. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

export const ADDRESS_INPUT = { ...VERBATIM, inputMode: 'url' };

export const SHARE_ROLES = [
    { value: 'view', label: 'Can view', icon: 'eye-outline', hint: 'They can play and export, and change nothing.' },
    { value: 'edit', label: 'Can edit', icon: 'pencil-outline', hint: 'They can change scenes, sets and shots.' },
];

export const shareRoleOf = (role) => SHARE_ROLES.find(({ value }) => value === role);

export const nameOf = ({ name, email }) => name ?? email ?? 'Your account';

export const withoutScheme = (address) => address.replace(/^https?:\/\//, '');
