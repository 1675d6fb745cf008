infinitive: negar
rank: 225
publishedAt: 2026-12-14
image: [head-shaking-horizontally, cross-mark]
english: [deny, denies, denied, denied, denying]
meanings:
  en: [to deny, to refuse]
  bg: [отричам, отказвам]
  de: [leugnen, verweigern]
  fr: [nier, refuser]
  it: [negare]
  pt: [negar]
  ru: [отрицать, отказывать]
reflexive: negarse
synonyms: [desmentir, denegar]
antonyms: [afirmar, admitir, conceder]
examples:
  - form: present el
    es: El acusado _niega_ haber estado allí.
    en: The defendant denies having been there.
    bg: Обвиняемият отрича да е бил там.
    de: Der Angeklagte bestreitet, dort gewesen zu sein.
    fr: L’accusé nie avoir été sur place.
    it: L’imputato nega di essere stato lì.
    pt: O réu nega ter estado lá.
    ru: Обвиняемый отрицает, что был там.
  - form: preterite ellos
    es: En el banco nos _negaron_ el préstamo.
    en: They refused us the loan at the bank.
    bg: В банката ни отказаха заема.
    de: Bei der Bank haben sie uns den Kredit verweigert.
    fr: À la banque, ils nous ont refusé le prêt.
    it: In banca ci hanno negato il prestito.
    pt: No banco, nos negaram o empréstimo.
    ru: В банке нам отказали в кредите.
  - form: negativeImperative tu
    es: _No niegues_ que te has emocionado.
    en: Don’t deny that you were moved.
    bg: Не отричай, че се трогна.
    de: Leugne nicht, dass du gerührt warst.
    fr: Ne nie pas que tu as été ému.
    it: Non negare che ti sei commosso.
    pt: Não negue que você se emocionou.
    ru: Не отрицай, что ты растрогался.
phrases:
  - es: negar con la cabeza
    en: to shake one’s head
    bg: поклащам отрицателно глава
    de: den Kopf schütteln
    fr: faire non de la tête
    it: scuotere la testa
    pt: fazer que não com a cabeça
    ru: отрицательно качать головой
