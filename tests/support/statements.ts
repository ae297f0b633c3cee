/** Gives an `exec` that runs a batch one statement at a time, so that a fault can fall between any two. */
export const oneByOne = (exec) => async (script) => {
  for (const statement of script.split('\n;')) await exec(statement);
};
