/** A browser cannot open a raw socket, so the server or its relay prints for it. */
export const printDirectly = null;
