export const filePartOf = async ({ readBytes }) => new Blob([await readBytes()]);
