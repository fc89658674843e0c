/**
 * What words mean. Each entry lists patterns between commas, English then
 * French, written against normalized text. The longest match wins.
 */

const asking = {
  howMuch: `how much, amount, amounts, sum, in €, how many €, in money,
    combien, montants?, sommes?, en €, combien d €, combien d argent`,
  howMany: `how many, (the )?number of, no of, count, quantity, volume, headcount, by number, how often, how many times, combien de fois,
    combien de, combien d, nombres?, nb, nbre, quantites?`,
  total:
    'total, totals, altogether, together, combined, totale?s?, totaux, cumule?, en tout, globale?',
  average:
    'average, averages, avg, mean, typical(ly)?, usually, usual, normally, moyen(ne)?s?',
  list: 'list, details?, history, listes?, lister, historique',
  show: 'show, display, see, view, find, montre[rz]?, affiche[rz]?, voir, cherche',
  which:
    'which, name, lesquel(le)?s, lequel, laquelle, quel(le)?s?(?! (est|sont|etait|etaient|a ete|fut)( |$))',
  what: 'what, whats, quoi, qu est ce qu[ei]?, que?(?= (ai|a|avons|avez|ont|reste))',
  who: 'who, whom, whose, whos, qui est ce qui?, (?<=^|(^| )(a|de|chez) )qui',
  when: 'when, quand',
  howLong:
    'how long, how old, age, (time|days|number of days)(?= in stock), combien de temps, anciennete, duree',
  per: 'per, by, each, every, according to, par, chaque, selon, chacun',
  breakdown:
    'breakdown, break down, broken down, split, distribution, grouped, mix, repartition, ventilation, repartie?s?',
  chart: `chart, graph, plot, trends?, trending, over time, curve,
    graphiques?, graphe, courbe, evolution, evolue(nt)?, tendance`,
  compare: `compare[ds]?, comparison, vs, versus, against, or, than, (more|less|better|worse|higher|lower|up|down)(?= .*than), difference between, difference,
    comparer, comparee?s?, comparaison, par rapport, contre, ou`,
  share: `share of, what share, proportion, percentage, %, rate, fraction,
    (quelle |la |^)part(?! (des?|du) deposant), pourcentage, taux`,
  top: `best, top, most, highest, biggest, largest, greatest, strongest, leading, main, record(?= (day|week|month|sale|de|du)), max, maximum, ranking, rank, ranked, number one, best performing, peak, leaderboard,
    meilleure?s?, le plus, la plus, les plus, ((le|la|les) )?plus (gros(se)?s?|grande?s?), plus elevee?s?, le mieux, les mieux, principaux, principale?s?, classement, palmares`,
  bottom: `worst, least, lowest, smallest, fewest, weakest, bottom, worst performing, minimum,
    pires?, le moins( bien)?, la moins, les moins, plus petite?s?, plus faibles?, moins bon(ne)?s?, plus mauvaise?s?`,
  popular: `most popular, most used, used? (the )?most, most common, most frequent, most sold, most often, most loyal, favou?rite, busiest,
    plus vendue?s?, (le|la|les) plus (vendue?s?|utilisee?s?|populaires?|frequente?s?|fideles?|chargee?s?|souvent), preferee?s?`,
  unpopular:
    'least popular, least used, quietest, slowest, (le|la|les) plus calmes?, (le|la|les) moins (vendue?s?|utilisee?s?)',
  dearest:
    'most expensive, dearest, priciest, highest priced?, most valuable, ((le|la|les) )?plus chere?s?',
  cheapest:
    'cheapest, least expensive, lowest priced?, ((le|la|les) )?moins chere?s?',
  oldest: `oldest, longest, first, earliest,
    ((le|la|les) )?plus (ancien(ne)?s?|vieux|vieilles?|longtemps), premiere?s?`,
  newest:
    'newest, latest, most recent(ly)?, recent(ly)?, last, ((le|la|les) )?plus recente?s?, derniere?s?, recente?s?, recemment',
};

const selling = {
  sale: `sales?, transactions?, txns?, receipts?, tickets?, baskets?, carts?, orders?, checkouts?, 
    ventes?, paniers?, tickets? de caisse, encaissements?, commandes?, passages en caisse`,
  sell: `sell, sells, selling, sold, shift(ed)?, move, moved,
    vendue?s?, vendre, vends?, vendent, vendons, vendez, ecoulee?s?`,
  bestSeller: 'best ?sellers?, top sellers?, meilleures ventes',
  revenue: `revenues?, turnover, turn(ed)? over, takings?, income, proceeds, earnings, sales (total|figures?|revenue|amount|value), business, trade,
    chiffres? d affaires?, ca(?= |$), chiffres?, recettes?, revenus?`,
  earn: `make, makes, made, making, take, takes, took, taking, taken, earn(ed|s|ing)?, (bring|brings|brought|came|come) in, how(?= (business|trade|sales|the|my|our|_)), bring, brings, brought, came, comes?, (lose|lost)(?= (to|on|in) (refunds|returns|discounts)), generate[ds]?, generating, grossing, earners?, performers?, fetch(ed)?, netted, clear(ed)?, pocket(ed)?, raised, contribute[ds]?, collect(ed)?, gross(ed)?(?= |$)(?! (sales|revenue|takings|turnover)), (did|are|am|have) (we|i) (do|doing|done), how (did|was|is|are|were|has), money, perform(ed|ing|s|ance)?,
    fait, faite?s, faite, fais, faisons, font, gagnee?s?, gagnent, encaissee?s?, encaisses, realisee?s?, rapportee?s?, rapportent, generee?s?, rentree?s?(?! en stock), argent, marche(nt)?, comment`,
  beforeRefunds:
    'gross(?= (sales|revenue|takings|turnover)), before (refunds|returns), brute?s?, avant (remboursements|retours)',
  withoutVat: `(excl|excluding|ex|without|before|net of|less) (vat|tax|taxes), ht, hors (taxes?|tva)`,
  refund: `refunds?, refunded, reimburse(d|ments?)?, returns, money back, (give|gave|given|pay|paid) back,
    remboursements?, remboursee?s?, retours?`,
  returned: 'returned, retournee?s?',
  vat: `vat, tax, taxes, sales tax, (vat|tax) (due|owed|to pay|(do|did) (i|we) (owe|charge|have to pay|need to pay)|charged),
    tva, taxe, tva (collectee|due|a (payer|reverser|declarer))`,
  margin: `margins?, profits?, gross (margin|profit), profitable, profit margin,
    marges?, marge brute, benefices?, rentables?`,
  commission:
    'commissions?, (did|do) (i|we) keep, (my|our|shop) (cut|share), coms?, ma part, notre part',
  costOfSales:
    'cogs, cost of (the )?(goods|items|pieces|stock) sold, cost of sales, cout d achat des (marchandises|articles|pieces) vendue?s',
  consignorShare: 'consignors? (share|cut), part (des?|du) deposante?s?',
  discount: `discounts?, discounted, money off, (give|gave|given) away in discounts?, knock(ed)? off,
    remises?, reductions?, ristournes?, rabais`,
  payment: 'payments?, paiements?, reglements?',
  pay: 'pay, pays, paid, paying, payer, payee?s?, paie, paient, payent, regler, reglee?s?',
  spend:
    'spend, spends, spent, spending, spenders?, invest(ed)?, depenser?, depensee?s?, depensent, investi',
};

const stocking = {
  piece: `items?, pieces?, articles?, products?, things?, units?, garments?, clothes, goods, stuff,
    produits?, vetements?, objets?, unites?, references?`,
  stock: `stock, inventory, unsold, not (yet )?(been )?sold( yet)?, on (the |my |our )?(shop |sales )?(shel(f|ves)|rails?|racks?|floor|hand|display), stocked, in store, lying around, waiting to (be sold|sell), yet to (be sold|sell), (that )?(remain|remains) unsold, for sale, on sale, available, left, remaining, remains?, sitting, still here, carry, hold, holding,
    stocks, inventaire, invendue?s?, (pas|non) (encore )?(ete )?vendue?s?, en rayon, en vente, a vendre, disponibles?, dispos?, reste(nt)?, restante?s?`,
  value: 'value, worth, valuation, valued, valeur, vaut, valent, valorisation',
  retail:
    '(at )?(retail|selling|sale|sales|ticket|asking) (prices?|value), at retail, retail, (au )?prix de vente, valeur marchande',
  price: 'prices?, priced, prix, tarifs?',
  cost: `(at )?cost( prices?| value)?, costs, (at )?(purchase|buying) (prices?|costs?|value), tied up,
    couts?, coute(nt)?, (au )?prix (d achat|coutant|de revient), (cout|valeur) d achat`,
  buy: 'acquired?, acquisitions?, buy, buys, buying, bought, purchases?, purchased, purchasing, sourced, sourcing, achats?, acheter, achetee?s?, achetent',
  enter: `add, added, enter, entered, intake, arrivals, arrived?, received?, new(?= (items|pieces|stock|articles|arrivals)), (take|took|taken|book|booked|get|got) in(?! (cash|total|sales|on|by))(?<=(items|pieces|articles|stock) .*), put (in|into) stock, (came|come|went|gone|got|taken|took) into (the )?(stock|shop|inventory), catalogued, checked in, put out, (brought|bring) in(?= for consignment), mis(es)? en (stock|rayon|vente), apportee?s?, drop(ped)? off, deposit(ed)?, listed, logged, registered,
    ajoutee?s?, entree?s?, rentree?s? en stock, saisie?s?, enregistree?s?, deposee?s?, recue?s?, arrivee?s?, arrivages?, nouveautes, nouve(aux|lles)(?= (articles|pieces))`,
  lot: '(purchase )?lots?, job lots?, lots? d achat',
  marketplace: 'marketplaces?, place de marche',
  reprint: 'reprint(ed|ing)?, relabel(l?ed|l?ing)?, new labels?, reimprimer',
  label: 'labels?, etiquettes?',
  reserved: 'reserved, on hold, reservee?s?',
  toReceive:
    '(waiting |still |left |need |have )?to (be )?received?, a (recevoir|receptionner)',
  parcel: 'parcels?, packages?, colis',
  ready:
    'ready, to (collect|pick up), for (collection|pickup|pick up), prete?s?, a (retirer|recuperer)',
  pending: 'pending, waiting, awaiting, unfinished, en attente',
  drawer: `in (the|my|our) (cash )?(drawer|till|register), (cash )?drawer, expected cash,
    en caisse, dans (la|ma) caisse, (dans le )?tiroir( caisse)?`,
};

const consigning = {
  owe: `owe, owes, owed, owing, debts?, balances?, outstanding, unpaid, not (yet )?(been )?paid( yet)?, liabilit(y|ies),
    dois, doit, devons, devez, dettes?, soldes?, dus, dues, (?<=(montant|total|est|solde|le|reste) )du(?= (a|aux?)( |$)|$)`,
  toPay: `to (be )?(pay|paid)( out)?, due( now)?, ready (to be paid( out)?|to pay( out)?|for pay ?out), pending pay ?outs?, payable, overdue, (need|needs|needing) paying, (should|must) (i|we) pay( out)?, (due|waiting|ready) (for )?(an? |their )?(payouts?|payments?),
    a (payer|regler|reverser|verser), (dois|doit|devons|faut)( je| on| nous| il)? (payer|regler|reverser|verser), exigibles?, echue?s?`,
  dueLater: `(due|owed?|to pay|payable) later( on)?, not (yet )?(due|payable)( yet)?, later, upcoming,
    (du|dus|due|dues|a payer) plus tard, plus tard, a venir, pas encore (dus?|dues?|exigibles?|echue?s?)`,
  payout: `pay ?outs?, paid out, paying out, remitted,
    versements?, reversements?, versee?s?, reversee?s?`,
};

const dimensions = {
  brand: 'brands?, designers?, marques?, griffes?',
  size: 'sizes?, tailles?, pointures?',
  condition: 'conditions?, etats?',
  method: `(payment|pay) (methods?|types?|modes?|options?), (methods?|means|types?|forms?|ways?) of (payment|paying), methods?, tenders?( types?)?, how (do|did|are) (my |our )?(customers|people|clients) (pay|paying),
    (moyens?|modes?|types?|methodes?) de (paiement|reglement)`,
  staff: `staff( members?)?, sales staff, members? of (my |our |the )?(staff|team), employees?, sellers?, cashiers?, team( members?)?, sales ?(person|people|assistants?), users?, colleagues?,
    vendeu(r|se)s?, employee?s?, caissiere?s?, equipe, salariee?s?, personnel`,
  consignor: 'consign[oe]rs?, depositors?, deposante?s?',
  customer:
    'customers?, clients?, buyers?, shoppers?, clientes?, acheteu(r|se)s?',
  supplier: 'suppliers?, wholesalers?, fournisseurs?, grossistes?',
  ownership: 'ownership, propriete',
  hour: 'hours?, hourly, (what )?time of (the )?day, what time, heures?, horaires?, heure de la journee',
  day: 'days?, dates?, day (by|to) day, jours?, journees?, jour par jour',
  weekday: 'weekdays?, days? of (the )?week, jours? de (la )?semaine',
  week: 'weeks?, semaines?',
  month: 'months?, mois',
  year: 'years?, annees?, (?<=(par|chaque) )an',
};

const source = {
  ...asking,
  ...selling,
  ...stocking,
  ...consigning,
  ...dimensions,
};
export type Concept = keyof typeof source;
export type Dimension = keyof typeof dimensions;
export const dimensionNames = Object.keys(dimensions) as Dimension[];

export const patternsOf = (list: string): string[] =>
  list.split(',').map(pattern => pattern.trim());

export const conceptPatterns = Object.entries(source).flatMap(
  ([concept, list]) =>
    patternsOf(list).map(pattern => ({ concept: concept as Concept, pattern })),
);
