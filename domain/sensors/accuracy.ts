/** A reported accuracy is the radius that holds 68% of fixes: 1.5 σ in two dimensions. */
export const ACCURACY_PER_SIGMA = 1.5;
