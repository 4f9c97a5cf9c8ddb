export const filePart = async ({ hash, readBytes }) => new File([await readBytes()], hash);
