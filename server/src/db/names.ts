/** Names are few, and converted at every statement. */
function remembered(convert: (name: string) => string): typeof convert {
  const known = new Map<string, string>();
  return name => {
    let converted = known.get(name);
    if (converted === undefined) {
      converted = convert(name);
      known.set(name, converted);
    }
    return converted;
  };
}

export const snakeCase = remembered(name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);

export const camelCase = remembered(name =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
);
