function indexNumberWords(firstNineteen, tens) {
  const values = new Map();
  firstNineteen
    .split(' ')
    .forEach((word, index) => values.set(word, index + 1));
  tens.split(' ').forEach((word, index) => values.set(word, 20 + index * 10));
  return values;
}

export const CARDINALS = indexNumberWords(
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  'twenty thirty forty fifty sixty seventy eighty ninety',
).set('fourty', 40);

export const ORDINALS = indexNumberWords(
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth',
  'twentieth thirtieth',
);
