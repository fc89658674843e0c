// Arrival notices warn of a return in the words that announce one. Sentences come folded.

const hasHappened =
  /(?:a ete|vient detre) (?:retourne|renvoye|reexpedie a lexpediteur)|en cours de retour|est en retour|(?:has been|was|is being|have) (?:returned|sent back)|on its way back/;
/** The present tense states a rule as well as a fact. */
const happens =
  /est (?:retourne|renvoye|reexpedie a lexpediteur)|fait retour|repart (?:chez|vers)|colis retourne|(?:parcel|package|shipment) returned|^return(?:ed|ing) to (?:the )?sender/;

const supposes =
  /\b(?:si|sil|sinon|en cas d\w*|a defaut|(?:tout|chaque|les) (?:colis|envois?)|un colis (?:qui|non)|if|unless|otherwise|after that|(?:any|every) (?:parcel|package|shipment))\b/;
const setsTerm =
  /\b(?:sans|faute de|au dela|(?:passee?|apres) (?:ce|cette|le|quoi)|a lissue|a lexpiration|ensuite|puis|(?:sous|apres|passe|au bout de|dans les|delai de) \w+ (?:jours?|semaines?))\b/;
const wasMissed = /\b(?:na|nas|navez|nayant) pas\b/;
const isUncollected = /^non (?:retire|reclame)\b/;

/** Whether a sentence says that the parcel went back. `waits`: its mail also says that it can be collected. */
export function saysSentBack(sentence: string, waits: boolean): boolean {
  const match = hasHappened.exec(sentence) ?? happens.exec(sentence);
  if (!match) return false;
  const lead = sentence.slice(0, match.index + match[0].length);
  if (supposes.test(lead)) return false;
  if (hasHappened.test(lead) || wasMissed.test(lead)) return true;
  if (waits) return false;
  return (
    isUncollected.test(lead) ||
    !(supposes.test(sentence) || setsTerm.test(sentence))
  );
}
