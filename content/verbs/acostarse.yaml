infinitive: acostarse
rank: 172
publishedAt: 2026-12-14
image: [person-in-bed, crescent-moon]
english: [go to bed, goes to bed, went to bed, gone to bed, going to bed]
meanings:
  en: [to go to bed, to lie down]
  bg: [лягам си, лягам]
  de: [ins Bett gehen, sich hinlegen]
  fr: [se coucher, s’allonger]
  it: [andare a letto, coricarsi]
  pt: [deitar-se, ir para a cama]
  ru: [ложиться спать, ложиться]
synonyms: [tumbarse, echarse]
antonyms: [levantarse]
examples:
  - form: present yo
    es: Los domingos _me acuesto_ antes de las once.
    en: On Sundays I go to bed before eleven.
    bg: В неделя си лягам преди единайсет.
    de: Sonntags gehe ich vor elf ins Bett.
    fr: Le dimanche, je me couche avant onze heures.
    it: La domenica vado a letto prima delle undici.
    pt: Aos domingos, eu me deito antes das onze.
    ru: По воскресеньям я ложусь спать до одиннадцати.
  - form: preterite ellos
    es: Los niños _se acostaron_ sin protestar.
    en: The children went to bed without a fuss.
    bg: Децата си легнаха, без да протестират.
    de: Die Kinder gingen ohne Murren ins Bett.
    fr: Les enfants se sont couchés sans protester.
    it: I bambini sono andati a letto senza protestare.
    pt: As crianças foram para a cama sem reclamar.
    ru: Дети легли спать без возражений.
  - form: negativeImperative tu
    es: _No te acuestes_ tarde, que mañana madrugas.
    en: Don’t go to bed late, you’re up early tomorrow.
    bg: Не си лягай късно, че утре ставаш рано.
    de: Geh nicht spät ins Bett, du musst morgen früh raus.
    fr: Ne te couche pas tard, tu te lèves tôt demain.
    it: Non andare a letto tardi, domani ti alzi presto.
    pt: Não se deite tarde, que amanhã você acorda cedo.
    ru: Не ложись поздно, тебе завтра рано вставать.
phrases:
  - es: acostarse con las gallinas
    en: to go to bed very early
    bg: лягам си с кокошките
    de: mit den Hühnern ins Bett gehen
    fr: se coucher avec les poules
    it: andare a letto con le galline
    pt: dormir com as galinhas
    ru: ложиться с курами
