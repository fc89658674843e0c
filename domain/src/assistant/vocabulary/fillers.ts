const list = (words: string) => words.split(/\s+/);

/**
 * Words that say nothing more beside some figures, and change the meaning of
 * others: "discounts given" are discounts, but "cash given" is not takings.
 * `doubts/loose-words.ts` says where each kind may be passed over.
 */
export const looseWords = {
  granting: list(`give gave given applied offered granted
    donne accorde accordee accordes accordees consenti consenties octroye octroyees applique appliquees`),
  charging: list(
    'charge charged included contained facture facturee collecte collectee',
  ),
  accruing: list('accrued accumulated degage degagee pris prise'),
  getting: list(`get gets got getting reach reached hit achieve achieved
    obtenu obtenue atteint atteints percu percue percues touche touchee`),
  handling:
    list(`issue issued process processed handle handled occurred happened
    effectue effectues effectuee effectuees passe passee passees`),
  completing: list('complete completed successful'),
  needing: list('need needs besoin should'),
  faring: list('go going went'),
  grading: list('rated graded'),
  belonging: list('belonging belong belongs'),
  present: list(
    'currently current now presently actuel actuelle actuellement maintenant',
  ),
  lasting: list('still encore'),
  running: list('running cumulative'),
  differing: list('different distinct differents differentes'),
  ranking: list('well bien'),
  someone: list(
    'they them their she he her his ils elles elle leur leurs lui son sa ses',
  ),
};
export type LooseKind = keyof typeof looseWords;

/**
 * Grammar and politeness. No verb of what happened belongs here, nor a
 * negation, a tense to come or a word such as "out", "only" or "again".
 */
const emptyWords =
  list(`a an the of in on at to for from with across during over throughout within through via using use as and
  i we my our me us you your it its this that these those there here
  is are was were be been being am do does did done have has had m re ve d s t
  please pls thanks thank hi hello hey ok okay so just really actually exactly roughly approximately about
  tell know want like let lets look say wondering wonder remind calculate anything something
  everything grand historically aggregate exact precise actual precisely quick quickly question curious idea kindly tally rundown snapshot
  stand stands standing sit sits looking looks looked amounted amounting equal equals
  guys dear hmm oh then also called named all any some whole entire already yet
  shop store boutique figure figures numbers report summary recap overview results stats period
  le la les l un une des de du au aux en dans sur pour avec chez et y ne n c ce cet cette ces cela
  je j nous on me moi mon ma mes notre nos tu vous il se qui que qu dont
  ai as avons avez ont eu eue eus eues est sont suis sommes etait etaient ete etre avait avais fut eleve elevent represente representent
  quel quelle quels quelles veux voudrais aimerais savoir connaitre dire dis dites indique calcule vient viennent provient proviennent
  svp stp merci bonjour salut donc alors environ exactement pendant durant lors tout tous toute toutes deja
  possede possedons exacte juste hein voila souhaite souhaiterais aimerait magasin bilan resume rapport resultats periode €`);

export const fillerWords = new Set([
  ...emptyWords,
  ...Object.values(looseWords).flat(),
]);

export const fillerPhrases = `(can|could|would) you( please)?( check)?, (?<=^|please )check, (can|could) (i|we)( get)?(?= (see|have|know|a|an|the|my|our) ), (?<=(i|we) )would(?= like), (?<=^|(you|please) )give(?= (me|us|the|my) ), (?<=^(i|we) )need(?= (to know|to see|a|an|the|my|our) ), (at|on|through) the till, (?<=(biggest|largest|highest|best|smallest|lowest) )(single|individual),
  (peux|pourrais) tu, (pouvez|pourriez) vous, (?<=^|(me|vous|tu) )donne[rz]?, se montent?, se monte, so far, to date, right now, at (the|this) moment, at present, as of (now|today), in (the|my|our) (shop|store|boutique), by the way, on (the |my |our )?(books|file|record), work with, end of day, all told, all in all, up (to|until) now, (until|till) now, for now, output(?= (vat|tax)), (took|take|taken) place, work(s|ed)? out (at|to), adds? up( to)?, in (the|my|our) (system|app|database|records), for (the|my|our) (accountant|bookkeeper|accounts|records), off the top of your head, (?<=commission .*)(keep|kept), at the end of the day, in business, how (does|do|much of)(?= .*compare), (?<=consignors .*)(registered|signed up), what about, out of interest, all together, ou en (est|sont), all (methods|payment methods|staff),
  net(?= (sales|revenue|takings|turnover)), (after|net of|minus|less) (refunds|returns), (incl|including|inc|with) (vat|tax), (vat|tax) included, avec (la )?tva, tva (comprise|incluse), in terms of,
  pour (le|la|l|mon|ma|notre) (expert )?(comptable|compta|comptabilite), dans (le|la|l|mon|ma|notre) (fichier|base( de donnees)?|appli|application), s il (te|vous) plait, est ce qu[e]?, en ce moment, a ce jour, a l heure actuelle, pour (l instant|le moment), jusqu (ici|a (present|maintenant)), au cours d[eu]s?, ttc, (?<=(ca|affaires|ventes) )net(te)?s?, apres remboursements, en termes? de`;

/** Built from known words, yet asking for something that the records do not hold. */
export const misleadingPhrases = `owes? (me|us), owed to (me|us), me doi(t|vent), nous doivent, (am i|are we) owed, net (profit|margin|income), (benefice|marge) net(te)?,
  (vat|tax|tva) (on|sur|sur la|on the) (margin|marge|commissions?|purchases|achats), (margin|standard) vat, income tax, (vat|tax) (rate|number), (taux|numero) de tva,
  commission (rate|percentage), (taux|pourcentage) de commission, (card|bank) (fees|charges?|commissions?), en solde, les soldes, out of stock, sold out, (for|on) sale on the marketplace, an issue, sell through(?! (the|my|our)), (is|are|sales|takings|revenue|turnover) up(?! (to|until)), last \\w+ to date,
  (sales|revenue|takings|turnover|ventes|affaires|ca|sell|sold) (and|et|plus) (the |my |les |la )?(refunds?|returns|vat|tva|margin|marge|profit|commissions?|discounts|remises|remboursements),
  (can|could|should|would) (i|we) (sell|make|earn|charge|take|buy|spend), (i|we) (can|could|should|would) (sell|make|earn|get|charge|take|buy|spend), (peux|peut|pourrais) (je |on )?vendre, worth to (?!(me|us|date)( |$))\\S+, what commission (do|does),
  (did|has) (april|may|june) (spend|spent|buy|bought|pay|paid), (i|we) (order|place|placed), single (item|piece) (sales?|transactions?|baskets?), (sale|basket|transaction|vente|panier)s? (with|avec) (the |le )?(most|fewest|plus|moins), (vat|tva) (and|et) (\\S+ )?(consignors|deposants), what did _ bring( in)?$,
  to sell, pour vendre, new (customers?|clients?|consignors?), stock turnover, inventory turnover, up or down, (give|gave|given|returned) (back )?to (their |the )?consignors?`;
