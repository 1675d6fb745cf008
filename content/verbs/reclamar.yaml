infinitive: reclamar
rank: 446
publishedAt: 2026-12-14
image: [raised-fist, receipt]
english: [claim, claims, claimed, claimed, claiming]
meanings:
  en: [to claim, to demand, to complain]
  bg: [изисквам, настоявам за, правя рекламация]
  de: [fordern, reklamieren]
  fr: [réclamer]
  it: [reclamare, richiedere]
  pt: [reivindicar, exigir, reclamar]
  ru: [требовать, подавать жалобу]
synonyms: [exigir, protestar]
examples:
  - form: present ellos
    es: Los profesores _reclaman_ clases con menos alumnos.
    en: The teachers are demanding smaller classes.
    bg: Учителите настояват за класове с по-малко ученици.
    de: Die Lehrer fordern kleinere Klassen.
    fr: Les enseignants réclament des classes moins chargées.
    it: Gli insegnanti chiedono classi con meno alunni.
    pt: Os professores reivindicam turmas com menos alunos.
    ru: Учителя требуют уменьшить число учеников в классах.
  - form: preterite el
    es: Nadie _reclamó_ la maleta perdida.
    en: Nobody claimed the lost suitcase.
    bg: Никой не потърси изгубения куфар.
    de: Niemand erhob Anspruch auf den verlorenen Koffer.
    fr: Personne n’a réclamé la valise perdue.
    it: Nessuno ha reclamato la valigia smarrita.
    pt: Ninguém reclamou a mala perdida.
    ru: За потерянным чемоданом никто не обратился.
  - form: conditional yo
    es: Yo que tú, _reclamaría_ a la compañía aérea.
    en: If I were you, I’d complain to the airline.
    bg: На твое място бих подал рекламация до авиокомпанията.
    de: An deiner Stelle würde ich bei der Fluggesellschaft reklamieren.
    fr: À ta place, je ferais une réclamation auprès de la compagnie aérienne.
    it: Al posto tuo, farei reclamo alla compagnia aerea.
    pt: Se eu fosse você, reclamaria com a companhia aérea.
    ru: На твоём месте я бы подал жалобу в авиакомпанию.
phrases:
  - es: reclamar una indemnización
    en: to claim compensation
    bg: искам обезщетение
    de: eine Entschädigung fordern
    fr: réclamer une indemnisation
    it: chiedere un risarcimento
    pt: exigir uma indenização
    ru: требовать компенсацию
