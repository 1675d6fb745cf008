infinitive: perdonar
rank: 351
publishedAt: 2026-12-14
image: [people-hugging, dove]
english: [forgive, forgives, forgave, forgiven, forgiving]
meanings:
  en: [to forgive, to excuse]
  bg: [прощавам, извинявам]
  de: [verzeihen, entschuldigen]
  fr: [pardonner, excuser]
  it: [perdonare, scusare]
  pt: [perdoar, desculpar]
  ru: [прощать, извинять]
synonyms: [disculpar]
antonyms: [castigar]
examples:
  - form: present yo
    es: Te _perdono_, pero no vuelvas a hacerlo.
    en: I forgive you, but don’t do it again.
    bg: Прощавам ти, но не го прави повече.
    de: Ich verzeihe dir, aber mach das nicht noch einmal.
    fr: Je te pardonne, mais ne recommence pas.
    it: Ti perdono, ma non farlo più.
    pt: Eu te perdoo, mas não faça isso de novo.
    ru: Я тебя прощаю, но больше так не делай.
  - form: preterite ellos
    es: Sus hermanos nunca le _perdonaron_ aquella mentira.
    en: His brothers never forgave him for that lie.
    bg: Братята му така и не му простиха онази лъжа.
    de: Seine Brüder haben ihm diese Lüge nie verziehen.
    fr: Ses frères ne lui ont jamais pardonné ce mensonge.
    it: I suoi fratelli non gli hanno mai perdonato quella bugia.
    pt: Os irmãos nunca o perdoaram por aquela mentira.
    ru: Братья так и не простили ему ту ложь.
  - form: imperative vosotros
    es: _Perdonad_ el retraso, había mucho tráfico.
    en: Forgive me for being late, everyone, there was a lot of traffic.
    bg: Извинете за закъснението, имаше голям трафик.
    de: Entschuldigt die Verspätung, es war viel Verkehr.
    fr: Excusez mon retard, il y avait beaucoup de circulation.
    it: Scusate il ritardo, c’era molto traffico.
    pt: Desculpem o atraso, tinha muito trânsito.
    ru: Простите за опоздание, были большие пробки.
phrases:
  - es: perdone la molestia
    en: sorry to bother you
    bg: извинете за безпокойството
    de: entschuldigen Sie die Störung
    fr: excusez-moi de vous déranger
    it: scusi il disturbo
    pt: desculpe o incômodo
    ru: извините за беспокойство
