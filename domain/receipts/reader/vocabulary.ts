import { createLexicon } from './lexicon';

/**
 * Words beside amounts. Each list runs English, German, French, Spanish, Italian, Dutch, then their neighbours.
 * A term that ends in ~ is also found with one letter misread.
 */
const AMOUNT_LABELS = {
  final: `grand total, due, to pay, payable, please pay, total rounded, rounded total, nett total, total nett, zu zahlen,
    zahlen~, zahlbetrag~, endbetrag~, endsumme~, gesamtsumme~, rechnungsbetrag~, rechnungssumme, zu bezahlen, a payer,
    net a payer, a regler, total du, montant du, total general, a pagar, importe total, total factura,
    totale complessivo, da pagare, totale documento, totale dovuto, te betalen, betalen~, te voldoen, eindtotaal,
    att betala, at betale, do zaplaty, k platbe, k uhrade`,
  total: `total~, totals, tot, ttl, sum, summe~, gesamt~, gesamtbetrag~, gesamtpreis, insgesamt, totale~, totaal~,
    totalt, i alt, summa, suma, razem, celkem, ukupno, kokku, yhteensa, osszesen, jumlah`,
  amount: `amount~, amt, fare, sale, sales, purchase, balance, bal, fee, charge, charged, betrag~, fahrpreis~, preis,
    entgelt, gebuhr, umsatz, saldo, montant~, somme, prix, importe~, import, precio, venta, importo~, prezzo,
    corrispettivo, bedrag~, ritprijs, prijs, belopp`,
  gross: `gross, brutto, ttc, lordo, bruto`,
  subtotal: `subtotal~, sub ttl, subtot, subtl, net total, zwischensumme~, zw summe, zwischentotal, sous total,
    subtotale~, totale parziale, subtotaal~, tussentotaal`,
  net: `net, taxable, netto, nettobetrag, warenwert, ht, htva, hors taxe, base, imponible, neto, imponibile`,
  including: `incl, inc, including, inclusive, included, includes, with, after, inkl, inklusive, enth, enthalten, davon,
    darin, dont, inclus, compris, incluido, incluidos, inclusa, incluso, compresa, di cui, inclusief, waarvan, varav`,
  excluding: `excl, ex, exc, excluding, excluded, exclusive, without, before, exkl, ohne, zzgl, hors, sin, esclusa,
    exclusief`,
  tax: `tax, taxes, vat, gst, hst, pst, qst, mwst, must, mhst, nwst, ust, steuer, mehrwertsteuer, umsatzsteuer, tva, tps,
    tvq, taxe, iva, igic, cuota, impuesto, impuestos, imposta, btw, moms, mva, ptu, dph, pdv`,
  tip: `tip, tips, gratuity~, service, serv, svc, surcharge, trinkgeld~, pourboire, propina, servicio, mancia, servizio,
    coperto, fooi`,
  discount: `discount~, disc, coupon, promo, rabatt, nachlass, remise, reduction, descuento, dto, sconto, korting`,
  rounding: `rounding~, round, rounded, rnd, adj, adjustment, rundung, arrondi, redondeo, arrotondamento, afronding`,
  cash: `cash, tender, tendered~, tend, received, bar, bargeld, barzahlung, gegeben~, geg, erhalten, especes~, recu,
    efectivo~, entrega, entregado, contado, contante, contanti~, contant, kontant, gotowka, hotovost`,
  card: `card, visa, mastercard~, master, mc, maestro, amex, american express, debit, credit, eftpos, contactless,
    apple pay, karte, kartenzahlung~, kreditkarte~, girocard~, ec, ec cash, twint, postcard, unbar, carte, cb,
    bancontact, cheque, tarjeta~, carta, bancomat, elettronico, pos, pin, pinnen, kaart, kort, karta`,
  paid: `paid, payment, payments, bezahlt, zahlung, paye, paiement, reglement, regle, pagado, pago, cobrado, pagato,
    pagamento, betaald, betaling`,
  voucher: `gift card, voucher, deposit, prepaid, gutschein, anzahlung, acompte, ticket restaurant, ticket resto,
    titre restaurant, anticipo, acconto, buono, cadeaubon, aanbetaling`,
  change: `change~, chg due, cash back, ruckgeld~, rueckgeld~, zuruck, wechselgeld, retourgeld, retour, ruckgabe, rendu,
    monnaie, a rendre, cambio, canvi, devolucion, devolver, vuelta, resto, wisselgeld~, terug, reszta, vaxel`,
  count: `items, item, qty, quantity, count, artikel, anzahl, posten, positionen, articles, articulos, unidades,
    articoli, pezzi, aantal, artikelen, stuks`,
  /** Heads tips that the guest may choose from. */
  suggested: `suggested~, suggestion, tip guide, gratuity guide, quick guide, for your convenience, suggere, sugerida`,
  /** Figures that are not part of the bill. */
  aside: `saved, saving, savings, save, points, remaining, available, new balance, card balance, previous, original,
    regular price, list price, uvp, statt, limit, win, per person, per guest, each, litres, liters, gallons, exchange,
    gespart, sparen, ersparnis, punkte, guthaben, kurs, pro person, liter, economie, economies, economise, avantage,
    cagnotte, solde, capital, taux de change, par personne, ahorro, ahorrado, puntos, por persona, risparmio,
    risparmiato, punti, cap soc, voordeel, bespaard, punten, tegoed`,
  /** Words that say nothing, and words that only look like a label. */
  filler: `eur, euro, euros, chf, usd, gbp, rm, fr, sfr, in, of, the, your, order, bill, receipt, invoice, check, ihr,
    de, en, ticket`,
  lookalike: `summer, sonne, summary, totally, cashier, chance, orange, round trip, zahlen sie, aller retour, tot ziens`,
};
export type AmountLabel = keyof typeof AMOUNT_LABELS;

export const findAmountLabels = createLexicon(AMOUNT_LABELS);

export const findDateLabels = createLexicon({
  issued: `date, dated, issued, datum, vom, belegdatum, rechnungsdatum, fecha, data, emessa, emesso, factuurdatum, dato`,
  /** The end of a stay or a parking, when it is paid. */
  ended: `departure, check out, exit, paid, abreise, ausfahrt, bezahlt, depart, sortie, salida, partenza, uscita,
    vertrek, uitrit`,
  began: `arrival, check in, entry, order date, delivery, anreise, ankunft, einfahrt, lieferdatum, bestelldatum, arrivee,
    entree, llegada, entrada, arrivo, ingresso, aankomst, inrit`,
  unrelated: `valid, until, till, thru, through, expires, expiry, expire, expiration, exp, before, return, returns, due,
    due date, ends, since, birth, effective, warranty, offer, gultig, gueltig, bis, ablauf, verfall, fallig, zahlbar,
    umtausch, garantie, seit, ab, erstinbetriebnahme, valable, validite, jusqu, avant, echeance, limite, hasta,
    caducidad, caduca, vencimiento, devolucion, ley, decreto, fino, entro, scadenza, legge, dpr, geldig, tot en met,
    vervaldatum, ruilen, uiterlijk`,
});

/** What the head of a receipt prints that is not the seller's name. */
export const findHeadWords = createLexicon({
  document: `receipt, invoice, tax, sales, cash, bill, copy, duplicate, reprint, customer, order, table, check, guest,
    store, paid, operated by, cashier, server, date, time, tel, phone, fax, vat, gst, dine in, take away, total,
    purchase, terminal, merchant, rechnung, quittung, beleg, kassenbon, bon, kopie, tisch, kasse, datum, telefon,
    steuer, uid, ust, eur, filiale, offnungszeiten, facture, ticket, recu, duplicata, caisse, siret, tva,
    carte bancaire, factura, simplificada, mesa, fecha, cif, nif, documento, commerciale, scontrino, ricevuta, fattura,
    fiscale, tavolo, iva, kassabon, factuur, tafel, klant, btw, kvk`,
  greeting: `welcome~, thank, thanks, please, feedback, survey, willkommen~, danke, dank, bienvenue, merci, bonjour,
    bienvenido, gracias, benvenuti, grazie, welkom, bedankt`,
  street: `street, st, road, rd, avenue, ave, blvd, lane, drive, hwy, suite, strasse, strabe, str, platz, allee, gasse,
    weg, rue, av, boulevard, place, quai, calle, avda, avenida, plaza, paseo, ctra, via, viale, piazza, corso, straat,
    laan, plein, gracht`,
  company: `ltd, limited, llc, inc, plc, pty, pte, bhd, gmbh, mbh, ag, kg, ohg, sarl, sas, eurl, sa, sl, slu, srl, spa,
    snc, bv, nv, vof`,
});
