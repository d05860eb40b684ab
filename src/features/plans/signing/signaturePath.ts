/** The coordinate space of `Signature.path`. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;
