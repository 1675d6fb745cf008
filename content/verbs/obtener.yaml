infinitive: obtener
rank: 96
publishedAt: 2026-12-14
image: [scroll, sports-medal]
english: [obtain, obtains, obtained, obtained, obtaining]
meanings:
  en: [to obtain, to get]
  bg: [получавам, придобивам]
  de: [erhalten, erzielen]
  fr: [obtenir]
  it: [ottenere]
  pt: [obter]
  ru: [получать, добиваться]
synonyms: [conseguir, lograr]
antonyms: [perder]
examples:
  - form: present ellos
    es: Las plantas _obtienen_ su energía del sol.
    en: Plants get their energy from the sun.
    bg: Растенията получават енергията си от слънцето.
    de: Pflanzen erhalten ihre Energie von der Sonne.
    fr: Les plantes tirent leur énergie du soleil.
    it: Le piante ricavano la loro energia dal sole.
    pt: As plantas obtêm sua energia do sol.
    ru: Растения получают энергию от солнца.
  - form: preterite yo
    es: _Obtuve_ la nacionalidad española hace dos años.
    en: I obtained Spanish citizenship two years ago.
    bg: Получих испанско гражданство преди две години.
    de: Ich habe vor zwei Jahren die spanische Staatsbürgerschaft erhalten.
    fr: J’ai obtenu la nationalité espagnole il y a deux ans.
    it: Ho ottenuto la cittadinanza spagnola due anni fa.
    pt: Obtive a nacionalidade espanhola há dois anos.
    ru: Я получил испанское гражданство два года назад.
  - form: imperfect el
    es: El periodista preguntaba, pero nunca _obtenía_ respuesta.
    en: The journalist kept asking, but he never got an answer.
    bg: Журналистът питаше, но никога не получаваше отговор.
    de: Der Journalist fragte immer wieder, erhielt aber nie eine Antwort.
    fr: Le journaliste posait des questions, mais n’obtenait jamais de réponse.
    it: Il giornalista chiedeva, ma non otteneva mai risposta.
    pt: O jornalista perguntava, mas nunca obtinha resposta.
    ru: Журналист спрашивал, но никогда не получал ответа.
  - form: future vosotros
    es: Al terminar el curso _obtendréis_ un certificado.
    en: You’ll all get a certificate at the end of the course.
    bg: В края на курса ще получите сертификат.
    de: Am Ende des Kurses werdet ihr ein Zertifikat erhalten.
    fr: À la fin du cours, vous obtiendrez un certificat.
    it: Alla fine del corso otterrete un certificato.
    pt: Ao terminar o curso, vocês obterão um certificado.
    ru: По окончании курса вы получите сертификат.
  - form: presentProgressive nosotros
    es: _Estamos obteniendo_ buenos resultados con el nuevo tratamiento.
    en: We’re getting good results with the new treatment.
    bg: Постигаме добри резултати с новото лечение.
    de: Wir erzielen mit der neuen Behandlung gerade gute Ergebnisse.
    fr: Nous obtenons de bons résultats avec le nouveau traitement.
    it: Stiamo ottenendo buoni risultati con la nuova cura.
    pt: Estamos obtendo bons resultados com o novo tratamento.
    ru: Мы получаем хорошие результаты благодаря новому лечению.
  - form: presentSubjunctive tu
    es: Podrás abrir el local cuando _obtengas_ la licencia.
    en: You’ll be able to open the premises once you get the licence.
    bg: Ще можеш да отвориш заведението, когато получиш разрешителното.
    de: Du kannst das Lokal eröffnen, sobald du die Genehmigung erhältst.
    fr: Tu pourras ouvrir l’établissement quand tu auras obtenu la licence.
    it: Potrai aprire il locale quando otterrai la licenza.
    pt: Você poderá abrir o estabelecimento quando obtiver a licença.
    ru: Ты сможешь открыть заведение, когда получишь лицензию.
phrases:
  - es: obtener beneficios
    en: to make a profit
    bg: реализирам печалба
    de: Gewinn erzielen
    fr: réaliser des bénéfices
    it: ottenere profitti
    pt: obter lucro
    ru: получать прибыль
  - es: obtener un permiso
    en: to obtain a permit
    bg: получавам разрешително
    de: eine Genehmigung erhalten
    fr: obtenir un permis
    it: ottenere un permesso
    pt: obter uma autorização
    ru: получать разрешение
