/**
 * Filler around a sale or a request ("sales handled", "give me"), but not when
 * said of pieces in stock ("pieces to check", "items gone").
 */
export const looseVerbs =
  `give gave given need needs check work issue issued process processed complete completed close closed handle handled gone went out
  up used charge charged applied offered granted handed managed ended placed finished seen saw labelled labeled marked donne donner effectue effectues effectuee effectuees facture facturee pris prise`.split(
    /\s+/,
  );

/**
 * Words that never change an answer. Negations, tenses to come and words such
 * as "only" or "again" are left out on purpose, so that they are refused.
 */
export const fillerWords = new Set([
  ...looseVerbs,
  ...`a an the of in on at to for from with into across during over throughout within through via using use as and
  i we my our me us you your it its this that these those there here their them they she he her his
  is are was were be been being am do does did done have has had got get gets getting go going m re ve d s t
  can could would should please pls thanks thank hi hello hey ok okay so well just really actually exactly roughly approximately about
  tell know want like let lets look say wondering wonder remind calculate
  anything something single individual till
  everything running cumulative grand historically aggregate exact precise actual precisely quick quickly question curious idea kindly tally rundown update snapshot
  included contained accrued accumulated racked manage occurred happened place successful
  stand stands standing sit sits looking looks looked come coming amounted amounting equal equals reach reached hit achieve achieved
  guys dear hmm oh right then also around presently belonging belong belongs rated graded called named
  all any some whole entire full currently current now still already yet
  shop store boutique figure figures numbers report summary recap overview results stats status period different distinct
  le la les l un une des de du au aux en dans sur pour avec chez et y ne n c ce cet cette ces cela
  je j nous on me moi mon ma mes notre nos tu vous il elle ils elles se son sa ses leur leurs lui qui que qu dont
  ai as avons avez ont eu est sont suis sommes etait etaient ete etre avait avais fut eleve elevent monte represente representent
  quel quelle quels quelles peux peut pouvez pourrais pourriez veux voudrais aimerais savoir connaitre dire dis dites donnez indique calcule vient viennent provient proviennent
  svp stp merci bonjour salut donc alors environ exactement pendant durant lors
  tout tous toute toutes actuel actuelle actuellement maintenant deja encore
  eue eus eues obtenu obtenue atteint atteints consenti consenties octroye octroyees applique appliquees compte comptabilise comptabilisees possede possedons exacte juste bien hein voila besoin souhaite souhaiterais aimerait
  magasin bilan resume rapport resultats periode differents differentes accorde accordee accordes accordees collecte collectee percu percue percues touche touchee degage degagee passe passee passees €`.split(
    /\s+/,
  ),
]);

export const fillerPhrases = `so far, to date, right now, at (the|this) moment, at present, as of (now|today), in (the|my|our) (shop|store|boutique), by the way, on (the |my |our )?(books|file|record), work with, end of day, all told, all in all, up (to|until) now, (until|till) now, for now, output(?= (vat|tax)), (took|take|taken) place, work(s|ed)? out (at|to), adds? up( to)?, in (the|my|our) (system|app|database|records), for (the|my|our) (accountant|bookkeeper|accounts|records), off the top of your head, (?<=commission .*)(keep|kept), at the end of the day, in business, how (does|do|much of)(?= .*compare), (?<=consignors .*)(registered|signed up), what about, out of interest, all together, ou en (est|sont), all (methods|payment methods|staff),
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
