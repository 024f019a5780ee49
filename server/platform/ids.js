export const ID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';
export const UUID = new RegExp(`^${ID_PATTERN}$`);
