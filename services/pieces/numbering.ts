/** Numbers the distinct texts that it is given, from 0. */
export const createNumbering = () => {
  const numbers = new Map<string, number>();
  return {
    numberOf: (text: string): number =>
      numbers.get(text) ?? numbers.set(text, numbers.size).size - 1,
    texts: (): string[] => [...numbers.keys()],
  };
};
