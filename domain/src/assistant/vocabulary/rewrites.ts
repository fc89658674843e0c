const COUNTED =
  'ventes|articles|pieces|clientes?|clients|deposants|remboursements|retours|tickets|transactions|paiements|lots|robes|sacs|fois';

/** Wordings that are simpler to read once put another way, in the order applied. */
export const rewrites: [pattern: string, replacement: string][] = [
  ['wk', 'week'],
  ['mth', 'month'],
  ['yr', 'year'],
  ['yday|yest', 'yesterday'],
  ['ajd', 'aujourd hui'],
  ['cmb', 'combien'],
  ['pcs', 'pieces'],
  ['pairs? of|paires? de', ''],
  ['(?:cela|qu est ce que cela) (?:a )?donne(?: quoi)?', 'combien'],
  ['(?<=(?:vestes?|jupes?|robes?|chemises?|shorts?) )en jean', 'denim'],
  [
    '(?:how much|what) (?:do|does) (?!(?:i|we) )(.+) (?:sell|go) for',
    'average price of $1 sold',
  ],
  [
    'credit notes? (?:did (?:i|we) |have (?:i|we) |were )?(?:issued?|given?)(?: out)?',
    'refunds credit note',
  ],
  ['(?<=who (?:was|got|has been) )paid(?! out)', 'paid out'],
  [
    '(?<=how many (?:items|pieces) (?:did|has) _ )(?:bring|brought)(?: in)?',
    'deposited',
  ],
  [
    '(?<=_ (?:still )?(?:have|has|got|a|a t elle|a t il)(?: encore)? )(?:in (?:the |my |our )?(?:shop|store|boutique)|en (?:boutique|magasin))',
    'in stock',
  ],
  ['(?:mrs?|ms|miss|mme|mlle|madame|mademoiselle|monsieur) _', '_'],
  ['a combien (?:est|sont)', 'prix'],
  ['(?<=qui a ete )payee?', 'verse'],
  ['qty', 'quantity'],
  ['aov', 'average basket'],
  ['rev', 'revenue'],
  ['(?<=pay )first', ''],
  ['s eleve(?:nt)?(?= mon stock)', 'montant'],
  ['(?<=(?:has|have|did) _ )consign(?:ed)?(?: with (?:me|us))?', 'deposited'],
  ['week end', 'weekend'],
  ['euros', '€'],
  ['never(?: been)? sold|jamais vendue?s?', 'unsold'],
  [
    '(?:can|should|must|needs? to|has to) (_ |\\w+ )?be paid(?: out)?',
    '$1to pay',
  ],
  ['can (?:i|we) pay(?: out)?|(?:puis je|peut on) (?:payer|verser)', 'to pay'],
  ['(small|medium|large)(?= (?:items|pieces|size|sized))', 'size $1'],
  ['(?<=(?:until|up to|till|through) )the end of', ''],
  [
    '(?:ring|rang|rung)(?: up| through)|(?:went|gone|go) out the door|put through',
    'sold',
  ],
  ['(?:pull|pulled|rake|raked) in', 'earned'],
  ['people(?= .*(?:owe|owed|to pay|due|consign\\w*))', 'consignors'],
  ['people|personnes', 'customers'],
  [
    'customers (?:did|have) (?:i|we) served?|(?:customers|clients) (?:served|servis)',
    'sales',
  ],
  ['how many customers(?= (?:paid|pay|used))', 'how many sales'],
  ['(?<=(?:a|ai|je|on|nous|avons|ont|il|elle) )le plus vendu', 'vendu le plus'],
  [`combien (?!de? )(.+) de?(?= (?:${COUNTED})(?: |$))`, 'combien de $1'],
  [
    'day (?:by|to) day|jour par jour|daily|quotidien(?:ne)?s?|journaliere?s?',
    'per day',
  ],
  [
    'week (?:by|on) week|semaine par semaine|weekly|hebdo|hebdomadaires?',
    'per week',
  ],
  ['month (?:by|on) month|mois par mois|monthly|mensuel(?:le)?s?', 'per month'],
  ['year (?:by|on) year|yearly', 'per year'],
  [
    '(?<=(?:sell|make|take|sales|pieces|items|average) )(?:in |on )?an? (?:typical |normal |average )?(day|week|month)(?! ago)',
    'average per $1',
  ],
  [
    '(?<=(?:best|worst|busiest|quietest|slowest|which|what|per|by|each) )days? of the week',
    'weekday',
  ],
  [
    '(?<=(?:par|quel|meilleur) )jours? de (?:la )?semaine(?! (?:derniere|passee))',
    'weekday',
  ],
  [
    '(?:what|quelle) (?:is|s|was|est) (?:the |my |our |la )?(?:share|part) (?:of|des?|du)(?! deposant)',
    'proportion',
  ],
  ['(split|breakdown|ratio|repartition) (?:between|entre)', 'breakdown'],
  ['how (?:big|large) is', 'how many'],
];

/** Long words that are worth recognizing with one letter wrong. */
export const oftenMistyped =
  `yesterday revenue turnover takings average commission consignors consignor customers customer refunds payouts payments transactions inventory purchases discounts
  january february september october november december tuesday wednesday thursday saturday quarter
  combien chiffre affaires aujourd semaine dernier derniere articles deposants remboursements janvier fevrier septembre octobre novembre decembre`.split(
    /\s+/,
  );
