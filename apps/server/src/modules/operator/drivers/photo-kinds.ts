export const PHOTO_KINDS = ['licence', 'portrait', 'vehicle'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];
