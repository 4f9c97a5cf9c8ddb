// A browser has no keychain.
export const secrets = {
    read: async (name) => localStorage.getItem(name),
    write: async (name, text) => localStorage.setItem(name, text),
    erase: async (name) => localStorage.removeItem(name),
};
