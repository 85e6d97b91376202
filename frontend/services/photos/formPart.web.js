export const photoPart = ({ file }) => file;
