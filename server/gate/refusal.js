/** The outcome of something that can never be a real draw. */
export const invalid = (reason) => ({ change: 'refused', code: 'invalid', reason });

/** The outcome of something that clashes with what is stored, or with another row. */
export const conflict = (code, reason) => ({ change: 'refused', code, reason });

export const needsCorrection = (reason) => conflict('needs-correction', reason);

export const isChange = ({ change }) => change !== 'refused' && change !== 'unchanged';

export const quote = (value) => JSON.stringify(value ?? null).slice(0, 60);
