/** An audit gives a table of what could be wrong, and whether it is. */
export const namesOf = (faults) => Object.keys(faults).filter((name) => faults[name]);
