# The default triage question set. Model-written from public guidance; not clinically validated.
# docs/triage-sets.md describes the format. A change needs a new file with the next version.
id: default-1

none_label:
  en: None of these
  nl: Geen van deze
unsure_label:
  en: I am not sure
  nl: Ik weet het niet zeker

groups:
  - id: airways
    en: Cough, cold, fever or breathing
    nl: Hoesten, verkouden, koorts of ademen
    icon: weather-windy

  - id: head
    en: Head, eyes, ears, nose or mouth
    nl: Hoofd, ogen, oren, neus of mond
    icon: head-outline

  - id: chest
    en: Chest or heart
    nl: Borst of hart
    icon: heart-pulse

  - id: belly
    en: Belly, stool or urine
    nl: Buik, ontlasting of plassen
    icon: stomach

  - id: skin
    en: Skin, sting, allergy or lump
    nl: Huid, steek, allergie of bult
    icon: hand-back-right-outline

  - id: injury
    en: Wound, burn, fall or knock
    nl: Wond, brandwond, val of klap
    icon: bandage

  - id: muscles
    en: Back, neck, arms or legs
    nl: Rug, nek, armen of benen
    icon: human

  - id: mind
    en: Mood, sleep or tiredness
    nl: Stemming, slaap of moeheid
    icon: head-heart-outline

  - id: intimate
    en: Pregnancy, periods or genitals
    nl: Zwangerschap, menstruatie of geslachtsdelen
    icon: gender-male-female

  - id: other
    en: Medicines, diabetes or something else
    nl: Medicijnen, diabetes of iets anders
    icon: dots-horizontal-circle-outline

flows:
  - id: start
    en: First questions
    nl: Eerste vragen
    questions:
      - red_flags_vital
      - red_flags_other
      - complaint

  - id: unpublished
    en: Until a GP publishes the set
    nl: Tot een huisarts de vragenlijst publiceert
    minimum_outcome: chat
    questions:
      - red_flags_vital
      - red_flags_other
      - contact_route

  - id: cough
    en: Cough
    nl: Hoesten
    minimum_outcome: selfcare
    questions:
      - cough_danger
      - cough_urgent
      - child_signs
      - infection_risk
      - cough_duration
    advice:
      - en: A cough usually clears by itself within 3 weeks.
        nl: Hoesten gaat meestal binnen 3 weken vanzelf over.
      - en: Drink enough. A warm drink or honey can soothe, but give no honey under the age of 1.
        nl: Drink genoeg. Iets warms of honing kan verzachten, maar geef geen honing onder de 1 jaar.
      - en: Do not smoke, and stay out of smoky rooms.
        nl: Rook niet en blijf uit rokerige ruimtes.
    contact_if:
      - en: Breathing gets harder, or there is blood in the phlegm.
        nl: Ademen wordt moeilijker, of er zit bloed in het slijm.
      - en: Fever lasts more than 3 days or comes back.
        nl: Koorts duurt langer dan 3 dagen of komt terug.
      - en: The cough lasts more than 3 weeks.
        nl: Het hoesten duurt langer dan 3 weken.

  - id: cold
    en: Cold, flu or hay fever
    nl: Verkouden, griep of hooikoorts
    minimum_outcome: selfcare
    questions:
      - cold_danger
      - cold_urgent
      - child_signs
      - infection_risk
      - cold_routine
    advice:
      - en: Rest and drink enough. Most people feel better within 1 to 2 weeks.
        nl: Rust uit en drink genoeg. De meeste mensen knappen binnen 1 tot 2 weken op.
      - en: Salt-water drops or spray help a blocked nose. Paracetamol eases pain; follow the leaflet.
        nl: Zoutwaterdruppels of -spray helpen bij een verstopte neus. Paracetamol helpt tegen pijn; volg de bijsluiter.
      - en: For sneezing and itchy eyes from pollen, ask the pharmacy for allergy tablets or a nose spray.
        nl: Niezen en jeukende ogen door pollen? Vraag de apotheek om allergietabletten of een neusspray.
    contact_if:
      - en: Breathing gets harder, or the skin around an eye swells.
        nl: Ademen wordt moeilijker, of de huid rond een oog wordt dik.
      - en: Fever lasts more than 3 days or comes back.
        nl: Koorts duurt langer dan 3 dagen of komt terug.
      - en: It is no better after 10 days.
        nl: Het gaat na 10 dagen nog niet beter.

  - id: sore_throat
    en: Sore throat
    nl: Keelpijn
    minimum_outcome: selfcare
    questions:
      - sore_throat_danger
      - sore_throat_urgent
      - child_signs
      - infection_risk
      - sore_throat_routine
    advice:
      - en: A sore throat usually clears by itself within a week.
        nl: Keelpijn gaat meestal binnen een week vanzelf over.
      - en: Take cold drinks and soft food, and rest the voice.
        nl: Neem koude dranken en zacht eten, en geef de stem rust.
      - en: Paracetamol eases the pain; follow the leaflet.
        nl: Paracetamol helpt tegen de pijn; volg de bijsluiter.
    contact_if:
      - en: Drinking or opening the mouth becomes hard.
        nl: Drinken of de mond opendoen wordt moeilijk.
      - en: High fever or a rash appears.
        nl: Er komt hoge koorts of uitslag bij.
      - en: It is no better after a week.
        nl: Het gaat na een week nog niet beter.

  - id: fever
    en: Fever
    nl: Koorts
    minimum_outcome: selfcare
    questions:
      - fever_danger
      - fever_urgent
      - infection_risk
      - fever_routine
    advice:
      - en: Fever helps the body fight an infection and usually settles within 3 days.
        nl: Koorts helpt het lichaam tegen een infectie en zakt meestal binnen 3 dagen.
      - en: Drink extra, rest and wear light clothes.
        nl: Drink extra, rust uit en draag dunne kleding.
      - en: Paracetamol helps if you feel bad; follow the leaflet.
        nl: Paracetamol helpt als u zich beroerd voelt; volg de bijsluiter.
    contact_if:
      - en: You get short of breath, hardly pee, or feel more and more ill.
        nl: U wordt benauwd, plast bijna niet of voelt zich steeds zieker.
      - en: The fever lasts more than 3 days or comes back.
        nl: De koorts duurt langer dan 3 dagen of komt terug.

  - id: child_fever
    en: Fever in a child
    nl: Koorts bij een kind
    minimum_outcome: selfcare
    questions:
      - child_fever_danger
      - child_signs
      - child_fever_urgent
      - fever_routine
    advice:
      - en: How the child behaves matters more than the temperature. Check on them regularly, also at night.
        nl: Hoe het kind zich gedraagt zegt meer dan de temperatuur. Kijk regelmatig, ook 's nachts.
      - en: Offer drinks often. Eating less for a few days does no harm.
        nl: Bied vaak drinken aan. Een paar dagen minder eten kan geen kwaad.
      - en: Use light clothes. Give paracetamol only for pain or discomfort, dosed as the leaflet says.
        nl: Kies dunne kleding. Geef alleen paracetamol bij pijn of ongemak, volgens de bijsluiter.
    contact_if:
      - en: The child gets drowsy, breathes fast, cannot be comforted or gets a rash.
        nl: Het kind wordt suf, ademt snel, is niet te troosten of krijgt uitslag.
      - en: The child drinks less than half the usual amount.
        nl: Het kind drinkt minder dan de helft van normaal.
      - en: The fever lasts 5 days, or you are worried.
        nl: De koorts duurt 5 dagen, of u maakt zich zorgen.

  - id: baby_fever
    en: Fever in a young baby
    nl: Koorts bij een jonge baby
    minimum_outcome: callPractice
    questions:
      - child_fever_danger

  - id: breathlessness
    en: Shortness of breath
    nl: Benauwdheid
    minimum_outcome: book
    questions:
      - breathlessness_danger
      - breathlessness_urgent
      - child_signs

  - id: headache
    en: Headache
    nl: Hoofdpijn
    minimum_outcome: selfcare
    questions:
      - headache_danger
      - headache_urgent
      - child_signs
      - headache_routine
    advice:
      - en: Drink water, eat regularly, and take a break from screens. Fresh air and sleep help.
        nl: Drink water, eet regelmatig en neem pauze van schermen. Frisse lucht en slaap helpen.
      - en: Paracetamol can help; follow the leaflet. Using painkillers on most days can cause headaches.
        nl: Paracetamol kan helpen; volg de bijsluiter. Bijna dagelijks pijnstillers nemen kan juist hoofdpijn geven.
    contact_if:
      - en: The pain gets much worse, or comes with vomiting, fever or sight problems.
        nl: De pijn wordt veel erger, of er komt overgeven, koorts of slecht zien bij.
      - en: It lasts more than a week or keeps coming back.
        nl: Het duurt langer dan een week of komt steeds terug.

  - id: dizziness
    en: Dizziness or fainting
    nl: Duizelig of flauwgevallen
    minimum_outcome: selfcare
    questions:
      - dizziness_danger
      - dizziness_urgent
      - dizziness_routine
    advice:
      - en: Sit or lie down as soon as you feel dizzy, and get up slowly.
        nl: Ga zitten of liggen zodra u duizelig wordt, en sta langzaam op.
      - en: Drink enough and eat regularly. Do not drive or climb while dizzy.
        nl: Drink genoeg en eet regelmatig. Rijd en klim niet als u duizelig bent.
    contact_if:
      - en: You faint again, or notice palpitations or hearing loss.
        nl: U valt opnieuw flauw, of merkt hartkloppingen of gehoorverlies.
      - en: It lasts more than a few days or keeps coming back.
        nl: Het duurt langer dan een paar dagen of komt steeds terug.

  - id: eye
    en: Eye problem
    nl: Oogklachten
    minimum_outcome: selfcare
    questions:
      - eye_danger
      - eye_urgent
      - eye_routine
    advice:
      - en: Wipe the eye with clean, lukewarm water. For a small lump on the lid, hold a warm cloth on it a few times a day.
        nl: Maak het oog schoon met lauw water. Houd bij een bultje op het ooglid een paar keer per dag een warm washandje erop.
      - en: Do not rub, wash your hands often, and leave out contact lenses and make-up.
        nl: Wrijf niet, was vaak uw handen en gebruik geen lenzen of make-up.
      - en: For itchy eyes from pollen, the pharmacy has allergy drops.
        nl: Voor jeukende ogen door pollen heeft de apotheek oogdruppels.
      - en: A painless patch of blood in the white of the eye fades by itself in about 2 weeks.
        nl: Een pijnloze bloedvlek in het oogwit trekt in ongeveer 2 weken vanzelf weg.
    contact_if:
      - en: The eye starts to hurt, light bothers it, or sight gets worse.
        nl: Het oog gaat pijn doen, verdraagt geen licht, of ziet slechter.
      - en: It is no better after a week.
        nl: Het gaat na een week nog niet beter.

  - id: ear
    en: Ear problem
    nl: Oorklachten
    minimum_outcome: selfcare
    questions:
      - ear_danger
      - ear_urgent
      - child_signs
      - ear_routine
    advice:
      - en: Earache often clears by itself within 3 days. Paracetamol eases it; follow the leaflet.
        nl: Oorpijn gaat vaak binnen 3 dagen vanzelf over. Paracetamol helpt; volg de bijsluiter.
      - en: Put nothing in the ear, not even a cotton bud. Swallowing or yawning can clear a blocked feeling.
        nl: Stop niets in het oor, ook geen wattenstaafje. Slikken of gapen kan helpen bij een dicht gevoel.
    contact_if:
      - en: Fluid comes out, hearing drops, or the area behind the ear swells.
        nl: Er komt vocht uit, het gehoor wordt minder, of het wordt dik achter het oor.
      - en: High fever appears, or the pain lasts more than 3 days.
        nl: Er komt hoge koorts bij, of de pijn duurt langer dan 3 dagen.

  - id: nosebleed
    en: Nosebleed
    nl: Bloedneus
    minimum_outcome: selfcare
    questions:
      - nosebleed_danger
      - nosebleed_urgent
      - nosebleed_routine
    advice:
      - en: Sit leaning forward and pinch the soft part of the nose for 10 minutes without letting go.
        nl: Zit voorover en knijp het zachte deel van de neus 10 minuten dicht, zonder los te laten.
      - en: For 2 days, do not pick or blow the nose hard, and avoid hot drinks.
        nl: Peuter 2 dagen niet, snuit niet hard en neem geen hete dranken.
    contact_if:
      - en: It still bleeds after pinching twice for 10 minutes.
        nl: Het bloedt nog na twee keer 10 minuten dichtknijpen.
      - en: Nosebleeds keep coming back.
        nl: De bloedneuzen komen steeds terug.

  - id: mouth
    en: Mouth or teeth
    nl: Mond of tanden
    minimum_outcome: selfcare
    questions:
      - mouth_danger
      - mouth_urgent
      - child_signs
      - mouth_routine
    advice:
      - en: Small sores in the mouth or on the lip usually heal within 2 weeks. Avoid sour, spicy and hot food.
        nl: Kleine zweertjes in de mond of op de lip genezen meestal binnen 2 weken. Vermijd zuur, pittig en heet eten.
      - en: Keep brushing gently. Paracetamol eases pain; follow the leaflet. With a blister on the lip, do not kiss babies.
        nl: Blijf zacht poetsen. Paracetamol helpt tegen pijn; volg de bijsluiter. Kus geen baby's met een blaasje op de lip.
      - en: For toothache or gum problems, call your dentist.
        nl: Bel bij kiespijn of tandvleesklachten uw tandarts.
    contact_if:
      - en: The face swells, fever appears or drinking becomes hard.
        nl: Het gezicht wordt dik, er komt koorts bij of drinken wordt moeilijk.
      - en: A sore has not healed after 3 weeks.
        nl: Een zweertje is na 3 weken niet genezen.

  - id: nerves
    en: Numbness, weakness or memory
    nl: Doof gevoel, kracht of geheugen
    minimum_outcome: book
    questions:
      - nerves_danger
      - nerves_urgent

  - id: chest_pain
    en: Chest pain
    nl: Pijn op de borst
    minimum_outcome: book
    questions:
      - chest_pain_danger
      - chest_pain_urgent

  - id: palpitations
    en: Palpitations
    nl: Hartkloppingen
    minimum_outcome: selfcare
    questions:
      - palpitations_danger
      - palpitations_urgent
      - palpitations_course
    advice:
      - en: A short spell of pounding or a skipped beat is common and usually harmless.
        nl: Even bonzen of een overslag komt vaak voor en kan meestal geen kwaad.
      - en: Cut down on coffee, energy drinks, alcohol and smoking, and get enough sleep.
        nl: Neem minder koffie, energiedrank en alcohol, rook niet en slaap genoeg.
    contact_if:
      - en: It lasts more than a few minutes or keeps coming back.
        nl: Het duurt langer dan een paar minuten of komt steeds terug.
      - en: It comes with chest pain, breathlessness or faintness. Then call 112.
        nl: Het gaat samen met pijn op de borst, benauwdheid of flauwvallen. Bel dan 112.

  - id: abdominal_pain
    en: Belly pain
    nl: Buikpijn
    minimum_outcome: selfcare
    questions:
      - abdominal_danger
      - digestive_danger
      - abdominal_urgent
      - child_signs
      - abdominal_routine
    advice:
      - en: Mild belly pain usually passes within a few days. Drink enough, eat light meals and keep moving gently.
        nl: Lichte buikpijn gaat meestal binnen een paar dagen over. Drink genoeg, eet licht en blijf rustig bewegen.
      - en: Warmth or paracetamol can help. Avoid ibuprofen and similar painkillers.
        nl: Warmte of paracetamol kan helpen. Neem geen ibuprofen of vergelijkbare pijnstillers.
      - en: For heartburn, eat smaller meals and nothing just before bed. The pharmacy has remedies.
        nl: Eet bij brandend maagzuur kleinere porties en niets vlak voor het slapen. De apotheek heeft er middelen voor.
    contact_if:
      - en: The pain gets worse, settles in one spot, or comes with fever or blood.
        nl: De pijn wordt erger, gaat op één plek zitten, of er komt koorts of bloed bij.
      - en: It lasts more than a week or keeps coming back.
        nl: Het duurt langer dan een week of komt steeds terug.

  - id: vomiting
    en: Diarrhoea or vomiting
    nl: Diarree of overgeven
    minimum_outcome: selfcare
    questions:
      - vomiting_danger
      - digestive_danger
      - vomiting_urgent
      - child_signs
      - vomiting_routine
    advice:
      - en: Take small sips every few minutes. Rehydration solution (ORS) from the pharmacy replaces what is lost.
        nl: Neem om de paar minuten kleine slokjes. ORS van de apotheek vult aan wat verloren gaat.
      - en: Eat what appeals when you are ready. Keep giving babies their usual milk.
        nl: Eet waar u trek in heeft zodra het kan. Blijf baby's hun gewone melk geven.
      - en: Wash hands well. Medicines, including the pill, may work less well; ask the pharmacy.
        nl: Was goed uw handen. Medicijnen, ook de pil, kunnen minder goed werken; vraag het de apotheek.
    contact_if:
      - en: Drinks do not stay down, there is hardly any pee, or there is blood.
        nl: Drinken blijft niet binnen, er komt bijna geen plas, of er is bloed.
      - en: Vomiting lasts more than 2 days, or diarrhoea more than a week.
        nl: Overgeven duurt langer dan 2 dagen, of diarree langer dan een week.

  - id: bowel
    en: Constipation or sore bottom
    nl: Verstopping of klachten van de anus
    minimum_outcome: selfcare
    questions:
      - digestive_danger
      - bowel_danger
      - bowel_urgent
      - bowel_routine
    advice:
      - en: Drink plenty, eat fruit, vegetables and wholemeal bread, and move every day.
        nl: Drink ruim, eet fruit, groente en volkorenbrood, en beweeg elke dag.
      - en: Go to the toilet as soon as you feel the urge, and do not strain.
        nl: Ga naar de wc zodra u aandrang voelt, en pers niet hard.
      - en: For a baby, keep to the usual feeds. The pharmacy can advise on itching, soreness or small worms.
        nl: Houd bij een baby de gewone voeding aan. De apotheek geeft advies bij jeuk, pijn of wormpjes.
    contact_if:
      - en: There is vomiting, bad belly pain or blood.
        nl: Er komt overgeven, erge buikpijn of bloed bij.
      - en: It is no better after 2 weeks.
        nl: Het gaat na 2 weken nog niet beter.

  - id: urinary
    en: Trouble peeing
    nl: Plasklachten
    minimum_outcome: selfcare
    questions:
      - urinary_danger
      - urinary_urgent
      - urinary_risk
      - urinary_course
    advice:
      - en: Drink plenty, and do not put off going to the toilet. Mild symptoms often clear within a week.
        nl: Drink ruim en stel plassen niet uit. Lichte klachten gaan vaak binnen een week over.
      - en: Paracetamol eases the pain; follow the leaflet.
        nl: Paracetamol helpt tegen de pijn; volg de bijsluiter.
    contact_if:
      - en: You get fever, pain in the side or blood in the pee.
        nl: U krijgt koorts, pijn in de zij of bloed in de plas.
      - en: It gets worse, or is no better after 2 days.
        nl: Het wordt erger, of gaat na 2 dagen niet beter.

  - id: urinary_risk_age
    en: Trouble peeing (child or over 65)
    nl: Plasklachten (kind of 65-plus)
    minimum_outcome: book
    questions:
      - urinary_danger
      - urinary_urgent
      - urinary_onset

  - id: rash
    en: Skin problem
    nl: Huidklachten
    minimum_outcome: selfcare
    questions:
      - rash_danger
      - rash_urgent
      - child_signs
      - rash_course
    advice:
      - en: Use a plain, unscented cream a few times a day. Wash with lukewarm water and little soap.
        nl: Smeer een paar keer per dag een neutrale crème zonder parfum. Was met lauw water en weinig zeep.
      - en: Cool itchy skin, keep nails short, and avoid whatever seems to set it off. The pharmacy can advise.
        nl: Koel jeukende huid, houd nagels kort en vermijd wat het lijkt uit te lokken. De apotheek geeft advies.
      - en: With spots that may be catching, stay away from newborns and pregnant women.
        nl: Blijf met vlekjes die besmettelijk kunnen zijn uit de buurt van pasgeborenen en zwangeren.
    contact_if:
      - en: The skin gets hot, painful or weepy, or the redness spreads.
        nl: De huid wordt warm, pijnlijk of nat, of de roodheid breidt uit.
      - en: Fever appears, or it is no better after 2 weeks.
        nl: Er komt koorts bij, of het gaat na 2 weken niet beter.

  - id: sting
    en: Sting or allergic reaction
    nl: Steek of allergische reactie
    minimum_outcome: selfcare
    questions:
      - sting_danger
      - sting_urgent
      - sting_routine
    advice:
      - en: Remove a sting or tick straight away. Grip a tick close to the skin with tweezers, and note the date.
        nl: Haal een angel of teek meteen weg. Pak een teek met een pincet dicht op de huid, en noteer de datum.
      - en: Cool the spot and try not to scratch. An allergy tablet from the pharmacy eases itching.
        nl: Koel de plek en probeer niet te krabben. Een allergietablet van de apotheek helpt tegen jeuk.
    contact_if:
      - en: The lips or throat swell, or breathing gets hard. Then call 112.
        nl: De lippen of keel zwellen op, of ademen wordt moeilijk. Bel dan 112.
      - en: The redness keeps growing after 2 days, or fever appears.
        nl: De roodheid groeit na 2 dagen nog, of er komt koorts bij.
      - en: A red ring or flu-like illness appears within 3 months of a tick bite.
        nl: Binnen 3 maanden na een tekenbeet komt er een rode ring of een grieperig gevoel.

  - id: lump
    en: Lump or swelling
    nl: Bult of zwelling
    minimum_outcome: selfcare
    questions:
      - lump_danger
      - lump_urgent
      - child_signs
      - lump_course
    advice:
      - en: Glands often swell during a cold or sore throat, and shrink again within 2 to 3 weeks.
        nl: Klieren zwellen vaak op bij een verkoudheid of keelpijn, en slinken binnen 2 tot 3 weken.
      - en: Try not to keep pressing on them. Paracetamol eases pain; follow the leaflet.
        nl: Druk er niet steeds op. Paracetamol helpt tegen pijn; volg de bijsluiter.
    contact_if:
      - en: The lump grows, turns red or feels hard.
        nl: De bult groeit, wordt rood of voelt hard.
      - en: It is still there after 3 weeks.
        nl: De bult zit er na 3 weken nog.

  - id: wound
    en: Wound or bite
    nl: Wond of beet
    minimum_outcome: selfcare
    questions:
      - wound_danger
      - wound_urgent
      - wound_routine
    advice:
      - en: Press on the wound until it stops bleeding, then rinse it under lukewarm tap water.
        nl: Druk op de wond tot het bloeden stopt, en spoel daarna met lauw kraanwater.
      - en: Cover it with a plaster, and change this when it gets wet or dirty.
        nl: Doe er een pleister op en vervang die als hij nat of vies is.
    contact_if:
      - en: The wound gets redder, swollen or more painful, or there is pus or fever.
        nl: De wond wordt roder, dikker of pijnlijker, of er komt pus of koorts bij.
      - en: It has not healed after 2 weeks.
        nl: De wond is na 2 weken niet genezen.

  - id: burn
    en: Burn
    nl: Brandwond
    minimum_outcome: selfcare
    questions:
      - burn_danger
      - burn_urgent
      - wound_routine
    advice:
      - en: Cool a fresh burn under lukewarm running water for 10 to 20 minutes. Use no ice or butter.
        nl: Koel een verse brandwond 10 tot 20 minuten onder lauw stromend water. Gebruik geen ijs of boter.
      - en: Keep the skin out of the sun and drink enough. Paracetamol eases pain; follow the leaflet.
        nl: Houd de huid uit de zon en drink genoeg. Paracetamol helpt tegen pijn; volg de bijsluiter.
    contact_if:
      - en: Blisters, pus or fever appear.
        nl: Er komen blaren, pus of koorts bij.
      - en: It has not healed after 2 weeks.
        nl: Het is na 2 weken niet genezen.

  - id: limb_injury
    en: Injured arm or leg
    nl: Arm of been bezeerd
    minimum_outcome: selfcare
    questions:
      - limb_injury_danger
      - limb_injury_urgent
      - limb_injury_routine
    advice:
      - en: Rest it for a day or two and keep it raised. Cool it for 15 minutes at a time, with a cloth around the ice.
        nl: Geef het een of twee dagen rust en leg het hoog. Koel 15 minuten per keer, met een doek om het ijs.
      - en: Then start moving again as the pain allows. Paracetamol helps; follow the leaflet.
        nl: Ga daarna weer bewegen zover de pijn het toelaat. Paracetamol helpt; volg de bijsluiter.
    contact_if:
      - en: Pain or swelling increases, or you cannot use or stand on it.
        nl: De pijn of zwelling neemt toe, of u kunt het niet gebruiken of erop staan.
      - en: It is no better after 2 weeks.
        nl: Het gaat na 2 weken nog niet beter.

  - id: trunk_injury
    en: Injured ribs, belly or back
    nl: Ribben, buik of rug bezeerd
    minimum_outcome: selfcare
    questions:
      - trunk_injury_danger
      - trunk_injury_urgent
      - trunk_injury_routine
    advice:
      - en: A bruised spot can hurt for a few weeks. Keep moving gently, and take a few deep breaths every hour.
        nl: Een gekneusde plek kan een paar weken pijn doen. Blijf rustig bewegen en adem elk uur een paar keer diep in.
      - en: Cooling and paracetamol ease the pain; follow the leaflet.
        nl: Koelen en paracetamol helpen tegen de pijn; volg de bijsluiter.
    contact_if:
      - en: You get short of breath, faint or feverish, or see blood in the pee.
        nl: U wordt benauwd, duizelig of koortsig, of ziet bloed in de plas.
      - en: The pain increases, or is no better after 3 weeks.
        nl: De pijn neemt toe, of is na 3 weken niet minder.

  - id: head_injury
    en: Knock to the head
    nl: Klap op het hoofd
    minimum_outcome: selfcare
    questions:
      - head_injury_danger
      - head_injury_urgent
      - head_injury_routine
    advice:
      - en: Have an adult stay close for the next 24 hours.
        nl: Zorg dat er de komende 24 uur een volwassene in de buurt is.
      - en: Cool the bump and take it easy for a few days. Use paracetamol for pain, and no alcohol.
        nl: Koel de bult en doe een paar dagen rustig aan. Neem paracetamol tegen pijn, en geen alcohol.
    contact_if:
      - en: There is drowsiness, confusion, a fit or repeated vomiting. Then call 112.
        nl: Er is sufheid, verwardheid, een aanval of herhaald overgeven. Bel dan 112.
      - en: A headache gets worse, or symptoms last more than 2 weeks.
        nl: Hoofdpijn wordt erger, of klachten duren langer dan 2 weken.

  - id: back_pain
    en: Back or neck pain
    nl: Rugpijn of nekpijn
    minimum_outcome: selfcare
    questions:
      - back_pain_danger
      - back_pain_urgent
      - back_pain_routine
    advice:
      - en: Keep moving and carry on with daily life as far as you can. Lying in bed slows recovery.
        nl: Blijf bewegen en doe zo veel mogelijk uw gewone dingen. In bed blijven vertraagt het herstel.
      - en: Warmth and paracetamol can help; follow the leaflet. The worst usually passes in 1 to 2 weeks.
        nl: Warmte en paracetamol kunnen helpen; volg de bijsluiter. Het ergste is meestal na 1 tot 2 weken voorbij.
    contact_if:
      - en: You get numb between the legs or lose control of pee or stool. Then call 112.
        nl: U wordt doof tussen de benen of kunt plas of ontlasting niet ophouden. Bel dan 112.
      - en: A leg or arm gets weak, or fever appears.
        nl: Een been of arm wordt slap, of er komt koorts bij.
      - en: It is no better after 3 weeks.
        nl: Het gaat na 3 weken nog niet beter.

  - id: joint_pain
    en: Joint, arm or leg problem
    nl: Klachten van gewricht, arm of been
    minimum_outcome: selfcare
    questions:
      - joint_pain_danger
      - joint_pain_urgent
      - joint_pain_routine
    advice:
      - en: Ease off what brings on the pain for a few days, but keep moving gently.
        nl: Doe een paar dagen minder van wat de pijn uitlokt, maar blijf rustig bewegen.
      - en: Cooling, warmth or paracetamol can help; follow the leaflet. Then build up slowly.
        nl: Koelen, warmte of paracetamol kan helpen; volg de bijsluiter. Bouw daarna rustig op.
    contact_if:
      - en: A joint or calf gets swollen, red or hot, or fever appears.
        nl: Een gewricht of kuit wordt dik, rood of warm, of er komt koorts bij.
      - en: It is no better after 2 weeks.
        nl: Het gaat na 2 weken nog niet beter.

  - id: mood
    en: Mood or anxiety
    nl: Stemming of angst
    minimum_outcome: selfcare
    questions:
      - suicide_risk
      - mood_urgent
      - mood_course
    advice:
      - en: Keep a steady rhythm of getting up, eating and sleeping, and go outside every day.
        nl: Houd een vast ritme van opstaan, eten en slapen, en ga elke dag naar buiten.
      - en: Tell someone you trust how you feel. Go easy on alcohol, drugs and caffeine.
        nl: Vertel iemand die u vertrouwt hoe u zich voelt. Wees matig met alcohol, drugs en cafeïne.
    contact_if:
      - en: It lasts more than 2 weeks, or daily life gets hard.
        nl: Het duurt langer dan 2 weken, of het dagelijks leven wordt moeilijk.
      - en: You think about suicide. Call the practice at once, or 113, day and night.
        nl: U denkt aan zelfmoord. Bel meteen de praktijk, of 113, dag en nacht.

  - id: tiredness
    en: Tiredness or poor sleep
    nl: Moe of slecht slapen
    minimum_outcome: selfcare
    questions:
      - general_danger
      - tiredness_urgent
      - child_signs
      - tiredness_course
    advice:
      - en: Go to bed and get up at fixed times. Avoid screens, alcohol and caffeine in the evening.
        nl: Ga op vaste tijden naar bed en sta op vaste tijden op. Vermijd 's avonds schermen, alcohol en cafeïne.
      - en: Get daylight and exercise every day, and plan rest. Recovering from a busy time or an illness can take weeks.
        nl: Zorg elke dag voor daglicht en beweging, en plan rust. Herstel na drukte of ziekte kan weken duren.
    contact_if:
      - en: You also get breathless, very thirsty or feverish, or lose weight.
        nl: U wordt ook kortademig, erg dorstig of koortsig, of valt af.
      - en: It lasts more than 4 weeks.
        nl: Het duurt langer dan 4 weken.

  - id: pregnancy
    en: Pregnancy or after birth
    nl: Zwangerschap of na de bevalling
    minimum_outcome: selfcare
    questions:
      - pregnancy_danger
      - pregnancy_urgent
      - pregnancy_routine
    advice:
      - en: Eat small meals often, take sips through the day and rest when you can. For heartburn, eat nothing just before bed.
        nl: Eet vaak kleine porties, neem de hele dag slokjes en rust als het kan. Eet bij maagzuur niets vlak voor het slapen.
      - en: Ask your midwife or the pharmacy before you take any medicine.
        nl: Overleg met uw verloskundige of de apotheek voordat u een medicijn neemt.
    contact_if:
      - en: Drinks do not stay down, you hardly pee, or you lose weight.
        nl: Drinken blijft niet binnen, u plast bijna niet, of u valt af.
      - en: You get belly pain, bleeding, fever or a headache, or the baby moves less. Call your midwife at once.
        nl: U krijgt buikpijn, bloedverlies, koorts of hoofdpijn, of de baby beweegt minder. Bel meteen uw verloskundige.

  - id: vaginal
    en: Periods or vaginal symptoms
    nl: Menstruatie of vaginale klachten
    minimum_outcome: selfcare
    questions:
      - vaginal_danger
      - vaginal_urgent
      - vaginal_course
    advice:
      - en: For itching, wash with water only and wear loose cotton underwear. The pharmacy has treatment for symptoms that you recognise.
        nl: Was bij jeuk alleen met water en draag ruim katoenen ondergoed. De apotheek heeft middelen voor klachten die u herkent.
      - en: For period cramps, warmth, gentle exercise and a painkiller help; follow the leaflet.
        nl: Bij menstruatiekramp helpen warmte, rustig bewegen en een pijnstiller; volg de bijsluiter.
    contact_if:
      - en: You get fever, belly pain or unusual bleeding, or may be pregnant.
        nl: U krijgt koorts, buikpijn of ongewoon bloedverlies, of bent misschien zwanger.
      - en: It is no better after a week, or keeps coming back.
        nl: Het gaat na een week niet beter, of komt steeds terug.

  - id: male_genital
    en: Penis or testicles
    nl: Penis of zaadballen
    minimum_outcome: book
    questions:
      - male_genital_danger
      - male_genital_urgent

  - id: sexual_health
    en: Contraception or sexual health
    nl: Anticonceptie of seksuele gezondheid
    minimum_outcome: chat
    questions:
      - sexual_health_urgent
      - sexual_health_routine

  - id: unwell_child
    en: Unwell baby or toddler
    nl: Baby of peuter niet lekker
    minimum_outcome: chat
    questions:
      - unwell_child_danger
      - child_signs
      - unwell_child_course

  - id: medicine
    en: Medicines or test result
    nl: Medicijnen of uitslag
    minimum_outcome: chat
    questions:
      - medicine_danger
      - medicine_urgent
      - contact_route

  - id: measurements
    en: Blood sugar or blood pressure
    nl: Bloedsuiker of bloeddruk
    minimum_outcome: chat
    questions:
      - measurements_danger
      - measurements_urgent
      - measurements_routine

  - id: other
    en: Something else
    nl: Iets anders
    minimum_outcome: chat
    questions:
      - general_danger
      - other_urgent
      - child_signs
      - other_routine

questions:
  - id: red_flags_vital
    en: Is any of this happening right now?
    nl: Speelt een van deze dingen op dit moment?
    checklist_outcome: emergency
    help:
      en: First we check whether help is needed at once.
      nl: We kijken eerst of er meteen hulp nodig is.
    options:
      - id: breathing
        en: Fighting for breath, too breathless to finish a sentence, or blue or grey lips
        nl: Happen naar lucht, te benauwd om een zin af te maken, of blauwe of grauwe lippen
        from_age: 5y
      - id: breathing_child
        en: Fighting for breath, with grunting, pauses, ribs pulling in hard or blue lips
        nl: Ernstig benauwd, met kreunen, adempauzes, diep intrekkende ribben of blauwe lippen
        under_age: 5y
      - id: chest_pressure
        en: Pressing or crushing chest pain that does not ease with rest
        nl: Drukkende of beklemmende pijn op de borst die in rust niet wegtrekt
        from_age: 12y
      - id: face_arm_speech
        en: A suddenly drooping face, weak arm or leg, or trouble speaking, even if it passed in the last day
        nl: Plotseling een scheve mond, lamme arm of been of moeite met praten, ook als het de afgelopen dag overging
        note:
          en: Note the time when it started. Do not eat or drink anything.
          nl: Onthoud hoe laat het begon. Eet en drink niets.
      - id: sight_or_balance
        en: Suddenly blind in one or both eyes, suddenly seeing double, or suddenly unable to walk without falling
        nl: Plotseling blind aan één of beide ogen, plotseling dubbelzien, of plotseling niet kunnen lopen zonder te vallen
        from_age: 5y
      - id: consciousness
        en: Unconscious, hard to wake, suddenly confused, having a fit, or a first fit today
        nl: Bewusteloos, moeilijk te wekken, plotseling verward, of een aanval met schokken (nu, of vandaag de eerste)
        note:
          en: Not breathing normally? Say so first. 112 will tell you what to do.
          nl: Geen normale ademhaling? Zeg dat als eerste. 112 vertelt u wat u moet doen.
      - id: airway
        en: Choking, or a tongue or throat that is suddenly swelling up
        nl: Dreigen te stikken, of een tong of keel die plotseling opzwelt
        note:
          en: If there is an adrenaline pen for an allergy, use it now.
          nl: Is er een adrenalinepen voor een allergie? Gebruik die nu.
      - id: bleeding
        en: Heavy bleeding that does not stop, or vomiting blood
        nl: Een hevige bloeding die niet stopt, of bloed overgeven
        note:
          en: If there is a wound, press on it firmly with a clean cloth.
          nl: Is er een wond? Druk er stevig op met een schone doek.
      - id: extreme_pain
        en: Extreme pain anywhere, unlike any before, that gets worse by the hour even when lying still
        nl: Extreme pijn, waar dan ook, die anders is dan ooit en ook bij stilliggen met het uur erger wordt
        from_age: 5y

  - id: red_flags_other
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: very_ill
        en: Very ill, with clammy, grey or blotchy skin, very fast breathing, or collapsing
        nl: Erg ziek, met een klamme, grauwe of gemarmerde huid, heel snel ademen, of in elkaar zakken
      - id: fever_and_weak
        en: Fever, and so drowsy, weak or dizzy that standing is impossible
        nl: Koorts, en zo suf, zwak of duizelig dat staan niet lukt
        from_age: 5y
      - id: high_risk_fever
        en: Fever during chemotherapy or without a working spleen, or high fever or shaking chills after a trip to the tropics
        nl: Koorts tijdens chemotherapie of zonder werkende milt, of hoge koorts of koude rillingen na een tropenreis
        note:
          en: If the hospital gave you an emergency number for fever, you can call that now instead.
          nl: Heeft het ziekenhuis u een spoednummer voor koorts gegeven? Dan kunt u nu ook dat nummer bellen.
      - id: neck_or_spots
        en: Fever with a neck too stiff or painful to bend forward, or ill with purple spots that stay when pressed with a glass
        nl: Koorts met een nek die te stijf of pijnlijk is om voorover te buigen, of ziek met paarse vlekjes die blijven als u er een glas op drukt
      - id: sudden_pain
        en: Sudden, unbearable pain in the head, chest, belly or a testicle
        nl: Plotselinge, ondraaglijke pijn in het hoofd, de borst, de buik of een zaadbal
        from_age: 2y
      - id: floppy_child
        en: Limp or floppy, a weak or shrill cry, or a bulging soft spot on the head
        nl: Slap, zwak of schril huilen, of een bolle fontanel
        under_age: 5y
      - id: newborn_fever
        en: A temperature of 38 °C or higher, or below 36 °C
        nl: Een temperatuur van 38 °C of hoger, of lager dan 36 °C
        under_age: 1m
      - id: young_baby_fever
        en: 38 °C or higher, and also sleepy, irritable or feeding poorly
        nl: 38 °C of hoger, en ook suf, prikkelbaar of slecht drinken
        from_age: 1m
        under_age: 3m
      - id: accident
        en: A serious accident just now, such as a crash at speed, a fall from a height or a heavy electric shock
        nl: Zojuist een ernstig ongeluk, zoals een harde botsing, een val van hoogte of een zware stroomstoot
      - id: poisoning
        en: An overdose, breathed in fumes, or swallowed poison, a battery or magnets
        nl: Een overdosis, rook of gas ingeademd, of gif, een batterij of magneetjes ingeslikt
        note:
          en: Do not try to cause vomiting. Keep the packaging at hand.
          nl: Wek geen braken op. Houd de verpakking bij de hand.
      - id: suicide_danger
        en: Planning suicide or to seriously hurt someone now, or has just tried
        nl: Van plan nu zelfmoord te plegen of iemand ernstig iets aan te doen, of dat net geprobeerd
        from_age: 10y
        shows_crisis_line: true

  - id: contact_route
    en: What do you need from the practice?
    nl: Wat hebt u nodig van de praktijk?
    options:
      - id: suicidal_thoughts
        en: Help with thoughts of suicide or self-harm
        nl: Hulp bij gedachten aan zelfmoord of zelfbeschadiging
        from_age: 10y
        outcome: callPractice
        shows_crisis_line: true
      - id: today
        en: Help today, this cannot wait
        nl: Vandaag hulp, dit kan niet wachten
        outcome: callPractice
      - id: appointment
        en: An appointment in the coming days
        nl: Een afspraak in de komende dagen
        outcome: book
      - id: message
        en: An answer to a question
        nl: Antwoord op een vraag
        outcome: chat

  - id: complaint
    en: What is the main problem?
    nl: Wat is de belangrijkste klacht?
    help:
      en: Open a group and choose what troubles you most.
      nl: Open een groep en kies waar u het meest last van heeft.
    options:
      - id: cough
        en: Cough
        nl: Hoesten
        group: airways
        go_to: cough
      - id: cold
        en: Cold, flu, sinus pain or hay fever
        nl: Verkouden, griep, pijn aan de bijholten of hooikoorts
        group: airways
        go_to: cold
      - id: sore_throat
        en: Sore throat, hoarseness or trouble swallowing
        nl: Keelpijn, heesheid of moeite met slikken
        group: airways
        go_to: sore_throat
      - id: fever
        en: Fever
        nl: Koorts
        from_age: 12y
        group: airways
        go_to: fever
      - id: child_fever
        en: Fever
        nl: Koorts
        from_age: 3m
        under_age: 12y
        group: airways
        go_to: child_fever
      - id: baby_fever
        en: Fever
        nl: Koorts
        under_age: 3m
        group: airways
        go_to: baby_fever
      - id: breathlessness
        en: Short of breath or wheezing
        nl: Benauwd, kortademig of piepen
        group: airways
        go_to: breathlessness
      - id: headache
        en: Headache
        nl: Hoofdpijn
        from_age: 2y
        group: head
        go_to: headache
      - id: dizziness
        en: Dizziness or fainting
        nl: Duizelig of flauwgevallen
        group: head
        go_to: dizziness
      - id: eye
        en: Red or painful eye, eyelid or sight problem
        nl: Rood of pijnlijk oog, ooglid of slechter zien
        group: head
        go_to: eye
      - id: ear
        en: Earache or hearing problem
        nl: Oorpijn of slechter horen
        group: head
        go_to: ear
      - id: nosebleed
        en: Nosebleed
        nl: Bloedneus
        group: head
        go_to: nosebleed
      - id: nose
        en: Blocked or runny nose, or pain in the face
        nl: Verstopte neus, loopneus of pijn in het gezicht
        group: head
        go_to: cold
      - id: mouth
        en: Mouth, lips, teeth or jaw
        nl: Mond, lippen, tanden of kaak
        group: head
        go_to: mouth
      - id: throat
        en: Throat or voice
        nl: Keel of stem
        group: head
        go_to: sore_throat
      - id: nerves
        en: Numbness, weakness, shaking, fits or memory
        nl: Doof gevoel, minder kracht, trillen, aanvallen of geheugen
        group: head
        go_to: nerves
      - id: chest_pain
        en: Chest pain
        nl: Pijn op de borst
        from_age: 2y
        group: chest
        go_to: chest_pain
      - id: palpitations
        en: Racing, pounding or irregular heartbeat
        nl: Snelle, bonzende of onregelmatige hartslag
        from_age: 2y
        group: chest
        go_to: palpitations
      - id: chest_breathlessness
        en: Out of breath
        nl: Buiten adem
        group: chest
        go_to: breathlessness
      - id: abdominal_pain
        en: Belly pain, bloating, pain in the side or heartburn
        nl: Buikpijn, opgeblazen gevoel, pijn in de zij of brandend maagzuur
        group: belly
        go_to: abdominal_pain
      - id: vomiting
        en: Diarrhoea, vomiting or feeling sick
        nl: Diarree, overgeven of misselijk
        group: belly
        go_to: vomiting
      - id: bowel
        en: Constipation, blood in the stool or a sore bottom
        nl: Verstopping, bloed bij de ontlasting of klachten van de anus
        group: belly
        go_to: bowel
      - id: urinary
        en: Pain or trouble when peeing, peeing often, or blood in the pee
        nl: Pijn of moeite bij het plassen, vaak plassen, of bloed in de plas
        from_age: 12y
        under_age: 65y
        group: belly
        go_to: urinary
      - id: urinary_child
        en: Pain or trouble when peeing, peeing often, or blood in the pee
        nl: Pijn of moeite bij het plassen, vaak plassen, of bloed in de plas
        under_age: 12y
        group: belly
        go_to: urinary_risk_age
      - id: urinary_older
        en: Pain or trouble when peeing, peeing often, or blood in the pee
        nl: Pijn of moeite bij het plassen, vaak plassen, of bloed in de plas
        from_age: 65y
        group: belly
        go_to: urinary_risk_age
      - id: rash
        en: Rash, itch, bruises, skin colour, mole, hair or nails
        nl: Uitslag, jeuk, blauwe plekken, huidskleur, moedervlek, haar of nagels
        group: skin
        go_to: rash
      - id: sting
        en: Insect or tick bite, or allergic reaction
        nl: Insectenbeet, tekenbeet of allergische reactie
        group: skin
        go_to: sting
      - id: hay_fever
        en: Sneezing or itchy eyes from pollen, dust or pets
        nl: Niezen of jeukende ogen door pollen, stof of huisdieren
        group: skin
        go_to: cold
      - id: lump
        en: Lump or swelling, or pain or a change in a breast
        nl: Bult of zwelling, of pijn of een verandering in een borst
        group: skin
        go_to: lump
      - id: wound
        en: Cut, graze, or animal or human bite
        nl: Snee, schaafwond, of beet van een dier of mens
        group: injury
        go_to: wound
      - id: burn
        en: Burn or sunburn
        nl: Brandwond of verbrand door de zon
        group: injury
        go_to: burn
      - id: limb_injury
        en: Hurt an arm, hand, hip, leg or foot
        nl: Arm, hand, heup, been of voet bezeerd
        group: injury
        go_to: limb_injury
      - id: head_injury
        en: Knock to the head or face
        nl: Klap of val op het hoofd of gezicht
        group: injury
        go_to: head_injury
      - id: trunk_injury
        en: Fall or blow on the ribs, belly or back
        nl: Val of klap op de ribben, buik of rug
        group: injury
        go_to: trunk_injury
      - id: back_pain
        en: Back or neck pain
        nl: Rugpijn of nekpijn
        from_age: 2y
        group: muscles
        go_to: back_pain
      - id: joint_pain
        en: Painful or swollen joint, arm or leg, without an injury
        nl: Pijnlijk of dik gewricht, arm of been, zonder ongeluk
        group: muscles
        go_to: joint_pain
      - id: limb_weakness
        en: Weak, numb or tingling arm or leg
        nl: Slappe, dove of tintelende arm of been
        group: muscles
        go_to: nerves
      - id: mood
        en: Low mood, anxiety, stress or thoughts of suicide
        nl: Somber, angstig, stress of gedachten aan zelfmoord
        from_age: 4y
        group: mind
        go_to: mood
      - id: tiredness
        en: Tired, weak, losing weight or sleeping badly
        nl: Moe, slap, afvallen of slecht slapen
        group: mind
        go_to: tiredness
      - id: pregnancy
        en: A problem in pregnancy or after giving birth
        nl: Een klacht in de zwangerschap of na de bevalling
        from_age: 12y
        under_age: 55y
        group: intimate
        go_to: pregnancy
      - id: vaginal
        en: Periods, vaginal bleeding, discharge or itch
        nl: Menstruatie, vaginaal bloedverlies, afscheiding of jeuk
        group: intimate
        go_to: vaginal
      - id: male_genital
        en: Penis or testicles
        nl: Penis of zaadballen
        group: intimate
        go_to: male_genital
      - id: sexual_health
        en: Contraception, or worries after sex
        nl: Anticonceptie, of zorgen na seks
        from_age: 12y
        group: intimate
        go_to: sexual_health
      - id: unwell_child
        en: Crying a lot, feeding badly or not their usual self
        nl: Veel huilen, slecht drinken of anders dan anders
        under_age: 5y
        group: other
        go_to: unwell_child
      - id: medicine
        en: Medicines, side effects or a test result
        nl: Medicijnen, bijwerkingen of een uitslag
        group: other
        go_to: medicine
      - id: measurements
        en: Blood sugar, great thirst or blood pressure
        nl: Bloedsuiker, veel dorst of bloeddruk
        group: other
        go_to: measurements
      - id: other
        en: Something else
        nl: Iets anders
        group: other
        go_to: other

  - id: child_signs
    en: How is the child doing?
    nl: Hoe gaat het met het kind?
    checklist_outcome: callPractice
    under_age: 12y
    help:
      en: Choose a sign if you see it.
      nl: Kies een signaal als u het ziet.
    options:
      - id: fever_under_3_months
        en: A temperature of 38 °C or higher, or below 36 °C
        nl: Een temperatuur van 38 °C of hoger, of lager dan 36 °C
        under_age: 3m
      - id: fever_under_6_months
        en: A temperature of 39 °C or higher
        nl: Een temperatuur van 39 °C of hoger
        from_age: 3m
        under_age: 6m
      - id: breathing
        en: Breathing clearly faster or with more effort than usual
        nl: Ademt duidelijk sneller of met meer moeite dan normaal
      - id: fluids
        en: Drinks less than half the usual amount, or no pee for 12 hours (8 for a young baby)
        nl: Drinkt minder dan de helft van normaal, of 12 uur niet geplast (8 uur bij een jonge baby)
      - id: behaviour
        en: Cannot be comforted, or is unusually drowsy
        nl: Is niet te troosten, of is ongewoon suf
      - id: long_fever
        en: Fever for 5 days or more, or fever that came back after a day without it
        nl: Al 5 dagen of langer koorts, of koorts die terugkwam na een dag zonder
        from_age: 3m
      - id: worsening
        en: Getting worse quickly, or ill in a way you do not recognise
        nl: Wordt snel zieker, of is anders ziek dan u gewend bent
      - id: vulnerable
        en: Feverish or ill, and has a weak immune system, diabetes, or a serious heart, lung or kidney condition
        nl: Koortsig of ziek, en heeft een lage weerstand, diabetes, of een ernstige hart-, long- of nierziekte

  - id: infection_risk
    en: Is there a reason to be extra careful?
    nl: Is er een reden om extra voorzichtig te zijn?
    checklist_outcome: callPractice
    from_age: 12y
    options:
      - id: high_risk
        en: High fever with shaking chills or faintness, while pregnant, after a recent birth or operation, or with a weak immune system
        nl: Hoge koorts met koude rillingen of bijna flauwvallen, in de zwangerschap, kort na een bevalling of operatie, of bij een lage weerstand
        outcome: emergency
      - id: immunity
        en: Having chemotherapy, or fever or feeling ill with a weak immune system or no spleen
        nl: Chemotherapie, of koorts of ziek voelen bij een lage weerstand of zonder milt
      - id: older
        en: Fever, or flu with shivering and aching all over
        nl: Koorts, of griep met rillingen en overal spierpijn
        from_age: 65y
      - id: chronic_illness
        en: Fever or flu, with diabetes or a heart, kidney or lung condition other than mild asthma
        nl: Koorts of griep, bij diabetes of een hart-, nier- of longziekte (geen lichte astma)
      - id: pregnancy
        en: Fever or flu while pregnant or within 6 weeks of giving birth
        nl: Koorts of griep tijdens de zwangerschap of binnen 6 weken na de bevalling
        under_age: 55y
      - id: surgery
        en: Fever within a month of an operation or hospital stay, or after a trip to the tropics
        nl: Koorts binnen een maand na een operatie of ziekenhuisopname, of na een reis naar de tropen
      - id: immunity_without_fever
        en: No fever, but an illness or medicine weakens the immune system
        nl: Geen koorts, maar een ziekte of medicijn verzwakt de afweer
        outcome: chat

  - id: cough_danger
    en: Does the cough come with any of these?
    nl: Gaat het hoesten samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: breathless_at_rest
        en: Even when sitting still, very short of breath, more and more breathless, or breathing very fast
        nl: Ook in rust erg benauwd, steeds benauwder, of heel snel ademen
        from_age: 12y
      - id: breathless_child
        en: Too breathless to talk, play or drink, or the ribs pull in hard with each breath
        nl: Te benauwd om te praten, spelen of drinken, of de ribben trekken bij elke ademhaling diep in
        under_age: 12y
      - id: sudden_chest_pain
        en: Short of breath, with sudden chest pain or one painful, swollen leg
        nl: Benauwd, met plotselinge pijn op de borst of één pijnlijk, dik been
        from_age: 12y
      - id: much_blood
        en: Coughing up more than a few streaks of blood
        nl: Meer dan een paar streepjes bloed ophoesten
      - id: noisy_breathing
        en: A harsh, high sound on breathing in while calm, or drooling and unable to swallow
        nl: Een gierend geluid bij het inademen in rust, of kwijlen en niet kunnen slikken
      - id: inhaler_fails
        en: An asthma or COPD attack that the inhaler does not relieve
        nl: Een aanval van astma of COPD waarbij het pufje niet helpt
      - id: choked
        en: It began with choking on something, and breathing is still not normal
        nl: Het begon met verslikken en de ademhaling is nog niet normaal

  - id: cough_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: breathless
        en: Wheezing or shortness of breath that is new or worse this week
        nl: Piepen of kortademigheid die deze week nieuw of erger is
      - id: blood
        en: Streaks of blood in the phlegm
        nl: Streepjes bloed in het slijm
      - id: chest_pain
        en: Sharp pain in the chest or side when breathing in, not just muscles that are sore from coughing
        nl: Scherpe pijn in de borst of zij bij het inademen, niet alleen spierpijn van het hoesten
        from_age: 2y
      - id: fever
        en: Fever for more than 3 days, or fever that came back
        nl: Langer dan 3 dagen koorts, of koorts die terugkwam
        from_age: 12y
      - id: very_ill
        en: Feeling very ill with high fever, or getting worse quickly
        nl: Erg ziek met hoge koorts, of snel zieker worden
        from_age: 12y
      - id: lung_condition
        en: Known asthma or COPD that is clearly worse than usual
        nl: Bekende astma of COPD die duidelijk erger is dan normaal
      - id: fits
        en: Coughing fits that end in whooping or vomiting
        nl: Hoestbuien die eindigen met gieren of overgeven
      - id: barking
        en: A barking cough, with a harsh sound on breathing in when upset
        nl: Een blafhoest, met een gierend geluid bij het inademen tijdens huilen
        under_age: 12y

  - id: cough_duration
    en: How long has the cough lasted?
    nl: Hoe lang duurt het hoesten al?
    help:
      en: Count from the first day, even if it was mild.
      nl: Tel vanaf de eerste dag, ook als het toen meeviel.
    options:
      - id: recurrent
        en: It keeps coming back, or comes with wheezing, breathlessness, weight loss or night sweats
        nl: Het komt steeds terug, of gaat samen met piepen, kortademigheid, afvallen of nachtzweten
        outcome: book
      - id: long
        en: More than three weeks
        nl: Langer dan drie weken
        outcome: book
      - id: weeks
        en: One to three weeks
        nl: Eén tot drie weken
        outcome: selfcare
      - id: days
        en: Less than a week
        nl: Korter dan een week
        outcome: selfcare

  - id: cold_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: breathless_at_rest
        en: Even when sitting still, very short of breath, more and more breathless, or breathing very fast
        nl: Ook in rust erg benauwd, steeds benauwder, of heel snel ademen
        from_age: 12y
      - id: breathless_child
        en: Too breathless to talk, play or drink, or the ribs pull in hard with each breath
        nl: Te benauwd om te praten, spelen of drinken, of de ribben trekken bij elke ademhaling diep in
        under_age: 12y
      - id: inhaler_fails
        en: An asthma or COPD attack that the inhaler does not relieve
        nl: Een aanval van astma of COPD waarbij de puffer niet helpt
      - id: chest
        en: Sudden chest pain, or coughing up more than streaks of blood
        nl: Plotselinge pijn op de borst, of meer dan streepjes bloed ophoesten
      - id: eye
        en: A swollen eye that bulges, hurts to move, or sees double or poorly
        nl: Een dik oog dat uitpuilt, pijn doet bij bewegen, of dubbel of slecht ziet
      - id: headache
        en: A severe headache with a stiff neck, repeated vomiting or real pain from light
        nl: Hevige hoofdpijn met een stijve nek, herhaald overgeven of echte pijn door licht
      - id: rapid_decline
        en: Much more ill within hours, with faintness, no pee all day or a fast-spreading rash
        nl: Binnen enkele uren veel zieker, met bijna flauwvallen, de hele dag niet plassen of snel uitbreidende uitslag
      - id: fumes
        en: Headache and nausea without fever, in others at home too, that ease outdoors
        nl: Hoofdpijn en misselijkheid zonder koorts, ook bij huisgenoten, die buiten minder worden
        note:
          en: Go outside now, with everyone in the house.
          nl: Ga nu naar buiten, met iedereen in huis.

  - id: cold_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: breathless
        en: Wheezing, short of breath, or sharp pain when breathing in
        nl: Piepen, kortademig, of stekende pijn bij het inademen
        from_age: 12y
      - id: swelling
        en: Red, swollen skin around one eye or on the forehead
        nl: Rode, gezwollen huid rond één oog of op het voorhoofd
      - id: fever
        en: Fever for more than 3 days, or fever that came back
        nl: Langer dan 3 dagen koorts, of koorts die terugkwam
        from_age: 12y
      - id: very_ill
        en: Too ill to drink or get to the toilet, or getting worse quickly
        nl: Te ziek om te drinken of naar de wc te gaan, of snel zieker worden
        from_age: 12y
      - id: ear
        en: Bad earache with fever, or fluid from the ear
        nl: Erge oorpijn met koorts, of vocht uit het oor
      - id: object
        en: Something is stuck in the nose
        nl: Er zit iets vast in de neus
        under_age: 12y

  - id: cold_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: sinus_pain
        en: Pain in the cheeks or forehead that is severe or has lasted over a week
        nl: Pijn in de wangen of het voorhoofd die hevig is of langer dan een week duurt
      - id: long
        en: A cold that is not getting better after 10 days
        nl: Een verkoudheid die na 10 dagen niet minder wordt
      - id: one_side
        en: One nostril has been blocked or bloody for weeks
        nl: Eén neusgat is al weken verstopt of bloederig
      - id: allergy_treatment
        en: Hay fever that pharmacy medicines do not help
        nl: Hooikoorts waarbij middelen van de drogist niet helpen
        outcome: chat

  - id: sore_throat_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: drooling
        en: Drooling because even saliva cannot be swallowed, or the mouth hardly opens at all
        nl: Kwijlen omdat zelfs speeksel doorslikken niet lukt, of de mond gaat bijna niet meer open
      - id: breathing
        en: Trouble breathing, or a harsh, high sound on breathing in
        nl: Moeite met ademen, of een gierend geluid bij het inademen
      - id: rapid_decline
        en: Very severe pain that got much worse within hours, with a muffled voice
        nl: Heel hevige pijn die binnen enkele uren veel erger werd, met een doffe stem
      - id: swelling
        en: The neck or the area under the tongue is swelling fast
        nl: De hals of het gebied onder de tong zwelt snel op
      - id: stuck
        en: Food or an object is stuck, and drinks do not go down
        nl: Er zit eten of een voorwerp vast, en drinken zakt niet
      - id: heart
        en: A tight ache in the throat or jaw, with a cold sweat or pressure on the chest
        nl: Een beklemmende pijn in de keel of kaak, met klam zweet of druk op de borst
        from_age: 30y

  - id: sore_throat_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: one_side
        en: Severe pain on one side, a muffled voice, or the mouth does not open fully
        nl: Hevige pijn aan één kant, een gesmoorde stem, of de mond kan niet goed open
      - id: fluids
        en: Hardly able to drink
        nl: Bijna niet kunnen drinken
      - id: very_ill
        en: Very ill with high fever or shaking chills
        nl: Erg ziek met hoge koorts of koude rillingen
      - id: rash
        en: A new rash on the body
        nl: Nieuwe uitslag op het lichaam
      - id: medicine
        en: Has a weak immune system, or uses thiamazole, carbimazole, clozapine or methotrexate
        nl: Heeft een lage weerstand, of gebruikt thiamazol, carbimazol, clozapine of methotrexaat
        from_age: 12y

  - id: sore_throat_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: tonsils
        en: Fever of 38.5 °C or more with white patches on the tonsils or tender neck glands, and no cough
        nl: Koorts van 38,5 °C of meer met witte plekken op de amandelen of pijnlijke halsklieren, zonder hoesten
      - id: long
        en: Fever for more than 3 days, no better after a week, or it keeps coming back
        nl: Langer dan 3 dagen koorts, na een week niet beter, of het komt steeds terug
      - id: hoarse
        en: Hoarseness or a lump in the neck for more than 3 weeks
        nl: Langer dan 3 weken hees of een bult in de hals
      - id: food_sticks
        en: Food often sticks on the way down
        nl: Eten blijft vaak hangen bij het slikken

  - id: fever_danger
    en: Does the fever come with any of these?
    nl: Gaat de koorts samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: breathing
        en: Even when sitting still, very short of breath, more and more breathless, or breathing very fast
        nl: Ook in rust erg benauwd, steeds benauwder, of heel snel ademen
      - id: throat
        en: Drooling because even saliva cannot be swallowed
        nl: Kwijlen omdat zelfs speeksel doorslikken niet lukt
      - id: rapid_decline
        en: Much more ill within hours, with a racing heart and faintness or no pee all day
        nl: Binnen enkele uren veel zieker, met een heel snelle hartslag en bijna flauwvallen of de hele dag niet plassen
      - id: headache
        en: A severe headache, together with a stiff neck or pain from light
        nl: Hevige hoofdpijn, samen met een stijve nek of pijn door licht
      - id: rash
        en: Very ill with a fast-spreading rash or dark spots, or a painful rash with sores in the mouth or eyes
        nl: Erg ziek met snel uitbreidende uitslag of donkere vlekjes, of pijnlijke uitslag met zweertjes in de mond of ogen
      - id: belly
        en: Constant belly pain that is severe, or is growing low on the right
        nl: Aanhoudende buikpijn die hevig is, of rechtsonder toeneemt
      - id: skin_or_joint
        en: One joint too painful to move or stand on, or an extremely painful patch of skin that spreads by the hour or turns dark
        nl: Eén gewricht dat te pijnlijk is om te bewegen of op te staan, of een extreem pijnlijke plek op de huid die met het uur groeit of donker wordt
      - id: heat
        en: Overheated by hot weather, exercise or drugs, and not cooling down
        nl: Oververhit door warm weer, inspanning of drugs, en niet afkoelen

  - id: fever_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: long
        en: Fever for more than 3 days, or fever that came back
        nl: Langer dan 3 dagen koorts, of koorts die terugkwam
      - id: very_ill
        en: Shaking uncontrollably, hardly drinking or peeing, or getting worse quickly
        nl: Onbedwingbaar rillen, bijna niet drinken of plassen, of snel zieker worden
      - id: chest
        en: Short of breath, or sharp pain when breathing in
        nl: Kortademig, of stekende pijn bij het inademen
      - id: urinary
        en: Pain when peeing, or pain in the side or belly
        nl: Pijn bij het plassen, of pijn in de zij of buik
      - id: skin
        en: A red, hot, painful patch of skin, wound, breast or joint
        nl: Een rode, warme, pijnlijke huidplek, wond, borst of gewricht
      - id: rash
        en: A new rash, yellow eyes, or a recent tick bite
        nl: Nieuwe uitslag, gele ogen, of kort geleden een tekenbeet

  - id: fever_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: throat
        en: A very sore throat with white patches or tender neck glands, and no cough
        nl: Erge keelpijn met witte plekken of pijnlijke halsklieren, zonder hoesten
      - id: recurrent
        en: A raised temperature on and off for weeks
        nl: Al weken af en toe verhoging
      - id: sweats
        en: Drenching night sweats or weight loss for weeks
        nl: Al weken hevig nachtzweten of afvallen

  - id: child_fever_danger
    en: Does the fever come with any of these?
    nl: Gaat de koorts samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: fit
        en: Has had a fit, with jerking or stiffness
        nl: Heeft een aanval gehad met schokken of verstijven
      - id: unresponsive
        en: Hardly reacts to you, or does not stay awake
        nl: Reageert nauwelijks op u, of blijft niet wakker
      - id: breathing
        en: Too breathless to drink or talk, or drooling and unable to swallow
        nl: Te benauwd om te drinken of praten, of kwijlt en kan niet slikken
      - id: rash
        en: Very ill, with a fast-spreading rash or dark spots
        nl: Erg ziek, met snel uitbreidende uitslag of donkere vlekjes
      - id: headache
        en: A severe headache, together with a stiff neck or pain from light
        nl: Hevige hoofdpijn, samen met een stijve nek of pijn door licht
        from_age: 2y
      - id: belly
        en: Green vomit, or constant belly pain that is severe or is growing low on the right
        nl: Groen braaksel, of aanhoudende buikpijn die hevig is of rechtsonder toeneemt
      - id: joint
        en: One joint is too painful to move or stand on
        nl: Eén gewricht is te pijnlijk om te bewegen of op te staan
      - id: rapid_decline
        en: Much more ill within hours, and very pale, with ice-cold hands and feet or bad leg pain
        nl: Binnen enkele uren veel zieker en erg bleek, met ijskoude handen en voeten of erge pijn in de benen

  - id: child_fever_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: limb
        en: A swollen joint, a limp, or uses an arm or leg less
        nl: Een dik gewricht, loopt mank, of gebruikt een arm of been minder
      - id: urinary
        en: Pain when peeing, smelly pee, or pain in the side
        nl: Pijn bij het plassen, stinkende plas, of pijn in de zij
      - id: ear
        en: Bad earache, fluid from the ear, or swelling behind it
        nl: Erge oorpijn, vocht uit het oor, of zwelling erachter
      - id: rash
        en: A rough red rash, a bright red tongue, or a hot, painful patch of skin
        nl: Ruwe rode uitslag, een felrode tong, of een warme, pijnlijke huidplek
      - id: travel
        en: Recently in the tropics, or recently had an operation
        nl: Kort geleden in de tropen geweest of geopereerd

  - id: breathlessness_danger
    en: Does any of this fit the breathlessness?
    nl: Past een van deze dingen bij de benauwdheid?
    checklist_outcome: emergency
    options:
      - id: at_rest
        en: Even when sitting still, very short of breath, more and more breathless, or breathing very fast
        nl: Ook in rust erg benauwd, steeds benauwder, of heel snel ademen
        from_age: 12y
      - id: breathless_child
        en: Too breathless to talk, play or drink, or the ribs pull in hard with each breath
        nl: Te benauwd om te praten, spelen of drinken, of de ribben trekken bij elke ademhaling diep in
        under_age: 12y
      - id: sudden
        en: It came on suddenly, for no clear reason, and is not easing
        nl: Het kwam plotseling, zonder duidelijke reden, en wordt niet minder
      - id: chest_pain
        en: With chest pain, pain in the arm or jaw, a cold sweat or near-fainting
        nl: Met pijn op de borst, pijn in de arm of kaak, klam zweet of bijna flauwvallen
        from_age: 12y
      - id: inhaler_fails
        en: An asthma or COPD attack that the inhaler does not relieve
        nl: Een aanval van astma of COPD waarbij het pufje niet helpt
        note:
          en: Sit upright and keep using the reliever inhaler until help arrives.
          nl: Ga rechtop zitten en blijf het pufje gebruiken tot er hulp is.
      - id: leg_or_blood
        en: With one painful, swollen leg, or coughing up blood or pink froth
        nl: Met één pijnlijk, dik been, of bloed of roze schuim ophoesten
        from_age: 12y
      - id: allergy
        en: It began just after a sting, food or medicine
        nl: Het begon vlak na een steek, eten of een medicijn
        note:
          en: If there is an adrenaline pen, use it now.
          nl: Is er een adrenalinepen? Gebruik die nu.
      - id: noisy_breathing
        en: A harsh, high sound on breathing in while calm
        nl: Een gierend geluid bij het inademen in rust

  - id: breathlessness_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: recent
        en: It is new or clearly worse in the past few days
        nl: Het is nieuw of duidelijk erger sinds een paar dagen
      - id: fever
        en: Fever, or more phlegm than usual
        nl: Koorts, of meer slijm dan normaal
      - id: inhaler
        en: The inhaler is needed much more often than usual
        nl: Het pufje is veel vaker nodig dan normaal
      - id: lying_down
        en: Waking up gasping, or quickly gaining weight with swollen legs
        nl: Benauwd wakker worden, of snel aankomen met dikke benen
        from_age: 12y
      - id: heartbeat
        en: A racing or irregular heartbeat
        nl: Een heel snelle of onregelmatige hartslag
      - id: risk
        en: Pregnant, or recently gave birth, had an operation or made a long flight
        nl: Zwanger, of kort geleden bevallen, geopereerd of lang gevlogen
        from_age: 12y

  - id: headache_danger
    en: Does any of this fit the headache?
    nl: Past een van deze dingen bij de hoofdpijn?
    checklist_outcome: emergency
    options:
      - id: sudden
        en: It became extremely bad within a minute or so
        nl: Het werd binnen ongeveer een minuut extreem hevig
      - id: nerve_signs
        en: New loss of sight, double vision, numbness on one side or unsteady walking, unlike any earlier attack
        nl: Nieuw verlies van zicht, dubbelzien, een dove lichaamshelft of wankel lopen, anders dan bij eerdere aanvallen
      - id: fever
        en: Severe, with fever and a stiff neck, drowsiness, a rash or pain from light
        nl: Hevig, met koorts en een stijve nek, sufheid, uitslag of pijn door licht
      - id: injury
        en: Getting worse, or with vomiting, after a knock to the head in the past weeks
        nl: Wordt erger, of met overgeven, na een klap op het hoofd in de afgelopen weken
      - id: drowsy
        en: Unlike any earlier attack and getting worse, with repeated vomiting and growing drowsiness
        nl: Anders dan eerdere aanvallen en steeds erger, met herhaald overgeven en toenemende sufheid
      - id: eye
        en: With one very painful red eye and blurred sight
        nl: Met één heel pijnlijk rood oog en wazig zien
        from_age: 12y
      - id: pregnancy
        en: After 20 weeks of pregnancy or just after birth, and severe, or with sight problems or upper belly pain
        nl: Na 20 weken zwangerschap of kort na de bevalling, en hevig, of met slecht zien of pijn boven in de buik
        from_age: 12y
        under_age: 55y
      - id: fumes
        en: Others at home have it too, and there is a gas heater, boiler or stove
        nl: Anderen in huis hebben het ook, en er is een geiser, cv-ketel of kachel
        note:
          en: Go outside now, with everyone in the house.
          nl: Ga nu met iedereen in huis naar buiten.

  - id: headache_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: temples
        en: A tender scalp or temple, or jaw pain when chewing
        nl: Een gevoelige hoofdhuid of slaap, of kaakpijn bij het kauwen
        from_age: 50y
      - id: new_over_50
        en: A new kind of headache, unlike any before
        nl: Een nieuw soort hoofdpijn, anders dan ooit
        from_age: 50y
      - id: vomiting
        en: Vomiting or sight problems that are not part of a familiar attack
        nl: Overgeven of slecht zien dat niet bij een bekende aanval hoort
      - id: pressure
        en: A new headache that is worse every day, wakes you at night, or is set off by coughing or effort
        nl: Nieuwe hoofdpijn die elke dag erger is, u 's nachts wakker maakt, of door hoesten of inspanning komt
      - id: severe
        en: Severe for more than 3 days, or with high fever
        nl: Langer dan 3 dagen hevig, of met hoge koorts
      - id: pregnancy
        en: More than 20 weeks pregnant, or gave birth in the past 6 weeks
        nl: Meer dan 20 weken zwanger, of in de afgelopen 6 weken bevallen
        from_age: 12y
        under_age: 55y
      - id: risk
        en: A new headache with blood thinners, cancer or a weak immune system
        nl: Nieuwe hoofdpijn bij bloedverdunners, kanker of een lage weerstand

  - id: headache_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: frequent
        en: It comes back every week, or has lasted more than a week
        nl: Het komt elke week terug, of duurt al langer dan een week
      - id: attacks
        en: Attacks that stop normal activities, and no treatment that works well
        nl: Aanvallen waardoor gewone bezigheden niet lukken, zonder behandeling die goed werkt
      - id: painkillers
        en: Painkillers do not help, or are needed on most days
        nl: Pijnstillers helpen niet, of zijn bijna elke dag nodig

  - id: dizziness_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: nerve_signs
        en: Sudden double vision, numbness, clumsiness, or severe head or neck pain
        nl: Plotseling dubbelzien, een doof gevoel, onhandigheid, of hevige hoofd- of nekpijn
      - id: cannot_walk
        en: Suddenly unable to stand or walk without falling
        nl: Plotseling niet kunnen staan of lopen zonder te vallen
      - id: heart
        en: Chest pain, shortness of breath at rest, or a very fast or slow heartbeat
        nl: Pijn op de borst, benauwdheid in rust, of een heel snelle of trage hartslag
      - id: exertion
        en: Fainted during exercise, while lying down, with no warning at all, or with a heart condition
        nl: Flauwgevallen tijdens inspanning, liggend, zonder enige waarschuwing, of bij een hartziekte
      - id: blood_loss
        en: Black stool, heavy blood loss, bad belly or back pain, or belly pain with a late period
        nl: Zwarte ontlasting, veel bloedverlies, erge buik- of rugpijn, of buikpijn en over tijd
      - id: fit
        en: A first fit with jerking, or not fully back to normal after passing out
        nl: Een eerste aanval met schokken, of niet helemaal bijgekomen na het wegraken
      - id: allergy
        en: It began just after a sting, food or medicine, with a rash or swelling
        nl: Het begon vlak na een steek, eten of een medicijn, met uitslag of zwelling
      - id: fumes
        en: Others at home have it too, and there is a gas heater, boiler or stove
        nl: Anderen in huis hebben het ook, en er is een geiser, cv-ketel of kachel
        note:
          en: Go outside now, with everyone in the house.
          nl: Ga nu met iedereen in huis naar buiten.

  - id: dizziness_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: hearing
        en: Sudden hearing loss
        nl: Plotseling gehoorverlies
      - id: constant
        en: Constant spinning for hours, or cannot keep drinks down
        nl: Urenlang aanhoudend draaien, of drinken niet binnenhouden
      - id: fainted_older
        en: Fainted or fell
        nl: Flauwgevallen of gevallen
        from_age: 60y
      - id: fainted_again
        en: Fainted more than once this week, or got hurt
        nl: Deze week meer dan eens flauwgevallen, of gewond geraakt
      - id: condition
        en: Fainted, or new dizziness that has not passed, with a heart condition, insulin use or a possible pregnancy
        nl: Flauwgevallen, of nieuwe duizeligheid die niet overgaat, bij een hartziekte, insulinegebruik of mogelijke zwangerschap
      - id: fever
        en: Fever, earache, or a recent knock to the head
        nl: Koorts, oorpijn, of kort geleden een klap op het hoofd

  - id: dizziness_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: spinning
        en: Short spells of spinning when turning the head or rolling over
        nl: Korte aanvallen van draaien bij hoofdbewegingen of omdraaien in bed
      - id: recurrent
        en: It keeps coming back, or has lasted more than a few days
        nl: Het komt steeds terug, of duurt langer dan een paar dagen
      - id: ears
        en: Ringing in the ears, or slowly worsening hearing
        nl: Oorsuizen, of langzaam slechter horen
      - id: child
        en: The child has fainted
        nl: Het kind is flauwgevallen
        under_age: 12y
      - id: medicine
        en: It began with a new medicine or dose, or there is a heart condition or diabetes
        nl: Het begon bij een nieuw medicijn of een andere dosis, of er is een hartziekte of diabetes

  - id: eye_danger
    en: Does any of this fit the eye?
    nl: Past een van deze dingen bij het oog?
    checklist_outcome: emergency
    options:
      - id: sight_loss
        en: Sudden loss of sight, or a shadow or curtain over part of it, even if it passed
        nl: Plotseling verlies van zicht, of een schaduw of gordijn in beeld, ook als het overging
      - id: double_vision
        en: Sudden double vision, or one pupil suddenly larger
        nl: Plotseling dubbelzien, of één pupil is plotseling groter
      - id: chemical
        en: A harsh chemical got into the eye
        nl: Er is een bijtende stof in het oog gekomen
        note:
          en: Rinse the eye with lukewarm running water now, and keep rinsing.
          nl: Spoel het oog nu met lauw stromend water en blijf spoelen.
      - id: pierced
        en: Something pierced the eye or hit it at high speed
        nl: Iets heeft het oog doorboord of met grote snelheid geraakt
      - id: severe_pain
        en: A very painful red eye, with nausea, rings around lights or much worse sight
        nl: Een heel pijnlijk rood oog, met misselijkheid, kringen rond lampen of veel slechter zien
      - id: bulging
        en: Fever with a swollen eye that bulges or hurts to move
        nl: Koorts met een dik oog dat uitpuilt of pijn doet bij bewegen
      - id: pregnancy
        en: Flashes or blurred sight with a headache, after 20 weeks of pregnancy or just after birth
        nl: Flitsen of wazig zien met hoofdpijn, na 20 weken zwangerschap of kort na de bevalling
        from_age: 12y
        under_age: 55y

  - id: eye_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: pain
        en: Real pain in the eye itself, or light hurts. More than itching or grittiness
        nl: Echte pijn in het oog zelf, of licht doet pijn. Meer dan jeuk of een zandgevoel
      - id: sight
        en: Sight got worse in the past days, or there are new flashes or floaters
        nl: Sinds een paar dagen slechter zien, of nieuwe flitsen of zwevende vlekjes
      - id: lenses
        en: A red eye in someone who wears contact lenses
        nl: Een rood oog bij iemand die lenzen draagt
        from_age: 8y
      - id: injury
        en: A scratch, something stuck in the eye, or a recent eye operation
        nl: Een kras, iets wat vastzit in het oog, of een recente oogoperatie
      - id: skin
        en: Spreading redness and swelling, or blisters, around the eye
        nl: Uitbreidende roodheid en zwelling, of blaasjes, rond het oog
      - id: newborn
        en: The eye is red or has pus
        nl: Het oog is rood of er komt pus uit
        under_age: 1m
      - id: baby_fever
        en: Fever, or feeding poorly
        nl: Koorts, of slecht drinken
        under_age: 3m

  - id: eye_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: Red or sticky for more than a week
        nl: Langer dan een week rood of plakkerig
      - id: dry
        en: Dry, gritty or watering for weeks, and drops do not help
        nl: Al weken droog, zanderig of tranend, en druppels helpen niet
      - id: gradual
        en: Sight has slowly got worse over weeks or months
        nl: Het zicht is in weken of maanden langzaam slechter geworden
      - id: lump
        en: A lump on the eyelid for more than 2 weeks
        nl: Langer dan 2 weken een bultje op het ooglid
      - id: squint
        en: A squint, or a pupil that looks white
        nl: Scheelzien, of een pupil die wit lijkt
        under_age: 12y

  - id: ear_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: injury
        en: Blood or clear fluid from the ear after a knock to the head
        nl: Bloed of helder vocht uit het oor na een klap op het hoofd
      - id: drowsy
        en: Fever with drowsiness, or with a severe headache and vomiting
        nl: Koorts met sufheid, of met hevige hoofdpijn en overgeven
      - id: swelling
        en: Fever, with a red, painful swelling behind the ear that pushes the ear forward
        nl: Koorts, met een rode, pijnlijke zwelling achter het oor waardoor het oor afstaat
      - id: battery
        en: A button battery in the ear
        nl: Een knoopcelbatterij in het oor

  - id: ear_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: swelling
        en: Redness or swelling behind the ear, or the ear sticks out
        nl: Roodheid of zwelling achter het oor, of het oor staat af
      - id: ill
        en: Fever of 39 °C or more, or bad pain that painkillers do not ease
        nl: Koorts van 39 °C of meer, of erge pijn waarbij pijnstillers niet helpen
      - id: long
        en: Earache for more than 3 days, with fever or getting worse
        nl: Langer dan 3 dagen oorpijn, met koorts of steeds erger
      - id: discharge
        en: Pus or blood from the ear, or something is stuck in it
        nl: Pus of bloed uit het oor, of er zit iets in vast
      - id: hearing
        en: Sudden deafness, strong dizziness, or blisters on the ear
        nl: Plotselinge doofheid, hevige duizeligheid, of blaasjes op het oor
      - id: baby
        en: The baby seems to be in pain, or has a fever
        nl: De baby lijkt pijn te hebben, of heeft koorts
        under_age: 1y
      - id: risk
        en: Earache with diabetes or a weak immune system
        nl: Oorpijn bij diabetes of een lage weerstand
        from_age: 12y

  - id: ear_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: toddler
        en: Ear pain with fever or bad nights
        nl: Oorpijn met koorts of slechte nachten
        from_age: 1y
        under_age: 2y
      - id: hearing
        en: Slowly worsening hearing, or an ear that has been blocked for over a week
        nl: Langzaam slechter horen, of een oor dat al meer dan een week dicht zit
      - id: canal
        en: An itchy, sore or moist ear canal, for example after swimming
        nl: Een jeukende, pijnlijke of vochtige gehoorgang, bijvoorbeeld na zwemmen
      - id: ringing
        en: Ringing that does not go away
        nl: Oorsuizen dat niet overgaat
      - id: recurrent
        en: Earache for more than 3 days, or that keeps coming back
        nl: Oorpijn die langer dan 3 dagen duurt of steeds terugkomt

  - id: nosebleed_danger
    en: Does any of this fit the nosebleed?
    nl: Past een van deze dingen bij de bloedneus?
    checklist_outcome: emergency
    options:
      - id: heavy
        en: Still pouring after 20 minutes of pinching
        nl: Stroomt nog hard na 20 minuten dichtknijpen
      - id: faint
        en: Feeling faint, weak or short of breath
        nl: Bijna flauwvallen, slap of benauwd
      - id: injury
        en: It began after a hard blow to the head
        nl: Het begon na een harde klap op het hoofd

  - id: nosebleed_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: ongoing
        en: Still trickling after 20 minutes, or it keeps starting again today
        nl: Druppelt nog na 20 minuten, of begint vandaag steeds opnieuw
      - id: clotting
        en: Uses blood thinners or has a clotting problem
        nl: Gebruikt bloedverdunners of heeft een stollingsziekte
      - id: bruises
        en: Unexplained bruises or bleeding gums as well
        nl: Ook onverklaarde blauwe plekken of bloedend tandvlees
      - id: nose
        en: The nose is crooked, or something is stuck in it
        nl: De neus staat scheef, of er zit iets in vast

  - id: nosebleed_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: recurrent
        en: Nosebleeds keep coming back
        nl: De bloedneuzen komen steeds terug
      - id: one_side
        en: One nostril has been blocked for weeks
        nl: Eén neusgat zit al weken dicht
      - id: toddler
        en: The child has had a real nosebleed, not just a streak
        nl: Het kind had een echte bloedneus, niet alleen een streepje
        under_age: 2y

  - id: mouth_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: swelling
        en: Swelling that makes swallowing or breathing hard, or closes an eye
        nl: Zwelling waardoor slikken of ademen moeilijk gaat, of een oog dichtzit
      - id: lips
        en: Lips or tongue suddenly swelling
        nl: Lippen of tong zwellen plotseling op
      - id: spasms
        en: A locked jaw with painful muscle spasms in the neck or body
        nl: Een kaak die op slot zit, met pijnlijke spierkrampen in de nek of het lichaam
      - id: heart
        en: Jaw pain with sweating, nausea or a tight chest
        nl: Kaakpijn met zweten, misselijkheid of druk op de borst
        from_age: 30y
      - id: peeling
        en: Mouth sores after a new medicine, with a rash, blisters or red eyes
        nl: Zweertjes in de mond na een nieuw medicijn, met uitslag, blaren of rode ogen

  - id: mouth_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: swollen_face
        en: A swollen cheek or jaw, with fever or getting bigger
        nl: Een dikke wang of kaak, met koorts of steeds dikker
      - id: fluids
        en: Hardly able to drink or open the mouth
        nl: Bijna niet kunnen drinken of de mond openen
      - id: injury
        en: A tooth knocked out, or bleeding that goes on
        nl: Een tand eruit geslagen, of een bloeding die doorgaat
      - id: chewing
        en: Jaw pain when chewing, with a new headache
        nl: Kaakpijn bij het kauwen, met nieuwe hoofdpijn
        from_age: 50y
      - id: immunity
        en: Chemotherapy or a weak immune system
        nl: Chemotherapie of een lage weerstand
        from_age: 12y

  - id: mouth_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: A sore, patch or lump for more than 3 weeks
        nl: Langer dan 3 weken een zweertje, plek of bultje
      - id: coating
        en: A white coating that does not go away
        nl: Witte aanslag die niet weggaat
      - id: face_pain
        en: Pain in the jaw or face that keeps coming back
        nl: Pijn in de kaak of het gezicht die steeds terugkomt
      - id: toothache
        en: Toothache for more than 2 days
        nl: Langer dan 2 dagen kiespijn
        outcome: chat
        note:
          en: Call your dentist about toothache. Message the practice if you have no dentist.
          nl: Bel bij kiespijn uw tandarts. Stuur de praktijk een bericht als u geen tandarts heeft.

  - id: nerves_danger
    en: Does any of this fit?
    nl: Past een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: one_side
        en: Sudden numbness or weakness on one side of the body, even if it passed today
        nl: Plotseling een doof gevoel of minder kracht aan één kant van het lichaam, ook als het vandaag overging
      - id: balance
        en: Sudden loss of balance, sight or memory
        nl: Plotseling verlies van evenwicht, zicht of geheugen
      - id: head_injury
        en: More and more muddled, sleepy or unsteady since a knock to the head
        nl: Steeds warriger, slaperiger of wankeler sinds een klap op het hoofd
      - id: both_legs
        en: Both legs getting weak or numb within hours or days
        nl: Beide benen worden binnen uren of dagen slap of doof
      - id: cold_limb
        en: An arm or leg is suddenly cold and white or blue, and painful or numb
        nl: Een arm of been is plotseling koud en wit of blauw, en pijnlijk of doof
      - id: bladder
        en: Numb between the legs, or new loss of control of pee or stool
        nl: Doof tussen de benen, of plas of ontlasting ineens niet kunnen ophouden
      - id: fit
        en: A first fit, several fits in a row, or one longer than 5 minutes
        nl: Een eerste aanval met schokken, meer aanvallen na elkaar, of langer dan 5 minuten
      - id: spasms
        en: Painful spasms of the jaw and body, or trouble swallowing or breathing
        nl: Pijnlijke krampen in kaak en lichaam, of moeite met slikken of ademen

  - id: nerves_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: passed
        en: Weakness or trouble speaking that came and went, more than a day ago
        nl: Krachtverlies of moeite met praten dat kwam en overging, meer dan een dag geleden
      - id: worsening
        en: Weakness or numbness that has been increasing for days
        nl: Krachtverlies of doof gevoel dat al dagen toeneemt
      - id: muddled
        en: More forgetful or muddled than usual over the past days
        nl: De afgelopen dagen vergeetachtiger of warriger dan normaal
      - id: epilepsy
        en: Known epilepsy, with more or different fits than usual
        nl: Bekende epilepsie, met meer of andere aanvallen dan normaal
      - id: withdrawal
        en: Shaking and sweating after stopping alcohol or medicines
        nl: Trillen en zweten na stoppen met alcohol of medicijnen
        from_age: 12y

  - id: chest_pain_danger
    en: Does any of this fit the chest pain?
    nl: Past een van deze dingen bij de pijn op de borst?
    checklist_outcome: emergency
    options:
      - id: persistent
        en: Pressure, tightness or a new pain like indigestion that comes at rest or lasted over 15 minutes
        nl: Druk, beklemming of nieuwe pijn als van de maag, die in rust komt of langer dan 15 minuten duurde
      - id: spreading
        en: It spreads to an arm, the jaw, the neck or the back, now or earlier today
        nl: Het trekt naar een arm, de kaak, de hals of de rug, nu of eerder vandaag
      - id: sweating
        en: With sweating, nausea or feeling faint
        nl: Met zweten, misselijkheid of bijna flauwvallen
      - id: breathless
        en: With shortness of breath that is sudden or there at rest, or coughing up blood
        nl: Met benauwdheid die plotseling kwam of er ook in rust is, of bloed ophoesten
      - id: clot_risk
        en: Sudden, with a swollen leg or soon after an operation, birth or long journey
        nl: Plotseling, met een dik been of kort na een operatie, bevalling of lange reis
        from_age: 12y
      - id: known_heart
        en: Known heart pain that is worse, comes with less and less effort, or that the spray does not help
        nl: Bekende hartpijn die erger is, bij steeds minder inspanning komt, of waarbij de spray niet helpt
        from_age: 12y
      - id: drugs
        en: It began after cocaine or other drugs
        nl: Het begon na cocaïne of andere drugs
        from_age: 12y

  - id: chest_pain_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: exertion
        en: It comes with walking or effort and eases with rest
        nl: Het komt bij lopen of inspanning en zakt in rust
      - id: breathing
        en: New, and sharp when breathing in, worse when lying down, or with breathlessness
        nl: Nieuw, en stekend bij inademen, erger bij liggen, of met kortademigheid
      - id: fever
        en: With fever, palpitations or blisters on the skin
        nl: Met koorts, hartkloppingen of blaasjes op de huid
      - id: injury
        en: It began with a fall or blow
        nl: Het begon met een val of klap
      - id: risk
        en: Has a heart condition or diabetes, or is pregnant
        nl: Heeft een hartziekte of diabetes, of is zwanger
      - id: unexplained
        en: It began in the past 2 days, and is not a sore spot that hurts when pressed
        nl: Het begon in de afgelopen 2 dagen, en is geen plek die pijn doet als u erop drukt

  - id: palpitations_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: chest_pain
        en: Pain or pressure in the chest right now
        nl: Op dit moment pijn of druk op de borst
      - id: breathless
        en: Short of breath at rest right now
        nl: Op dit moment benauwd in rust
      - id: faint
        en: Nearly fainting right now, or passed out in the past day
        nl: Op dit moment bijna flauwvallen, of de afgelopen dag weggeraakt
      - id: very_fast
        en: More than 150 beats a minute at rest, and not slowing
        nl: Meer dan 150 slagen per minuut in rust, en het zakt niet
        from_age: 12y
      - id: shock
        en: An implanted defibrillator has given a shock
        nl: Een ICD heeft een schok gegeven
        from_age: 12y

  - id: palpitations_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: ongoing
        en: It began in the past days, and the heartbeat is still fast, very slow or irregular at rest
        nl: Het begon de afgelopen dagen, en de hartslag is in rust nog steeds snel, heel traag of onregelmatig
      - id: earlier_signs
        en: An earlier spell came with chest pain, breathlessness or faintness
        nl: Een eerdere aanval ging samen met pijn op de borst, benauwdheid of flauwvallen
      - id: exertion
        en: It starts suddenly during exercise
        nl: Het begint plotseling tijdens inspanning
      - id: other
        en: Fever, pregnancy, or recent drug use
        nl: Koorts, zwangerschap, of kort geleden drugs gebruikt

  - id: palpitations_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: heart_history
        en: There is a heart condition, or sudden heart death in the family
        nl: Er is een hartziekte, of plotse hartdood in de familie
        outcome: book
      - id: recurrent
        en: It keeps coming back, or lasts more than a few minutes
        nl: Het komt steeds terug, of duurt langer dan een paar minuten
        outcome: book
      - id: unexplained
        en: It has no clear cause, or comes with weight loss or tiredness
        nl: Het heeft geen duidelijke oorzaak, of gaat samen met afvallen of moeheid
        outcome: book
      - id: trigger
        en: It was brief, after coffee, alcohol, stress or poor sleep
        nl: Het was kort, na koffie, alcohol, stress of slecht slapen
        outcome: selfcare

  - id: abdominal_danger
    en: Does any of this fit the pain?
    nl: Past een van deze dingen bij de pijn?
    checklist_outcome: emergency
    options:
      - id: severe
        en: Severe pain that does not let up or comes with fever, or a hard belly that hurts too much to touch
        nl: Hevige pijn die niet afneemt of samengaat met koorts, of een harde buik die te pijnlijk is om aan te raken
      - id: lower_right
        en: Pain that moved to the lower right or is growing there, with fever, nausea or pain at every step
        nl: Pijn die naar rechtsonder is gezakt of daar toeneemt, met koorts, misselijkheid of pijn bij elke stap
        from_age: 2y
      - id: heart
        en: With pressure on the chest, pain in the arm or jaw, shortness of breath or a cold sweat
        nl: Met druk op de borst, pijn in de arm of kaak, benauwdheid of klam zweet
        from_age: 30y
      - id: breastbone
        en: Burning or heavy pain behind the breastbone, unlike any heartburn before, that does not ease
        nl: Brandende of zware pijn achter het borstbeen, anders dan eerder maagzuur, die niet zakt
        from_age: 40y
      - id: back
        en: Sudden, and going through to the back, or with feeling faint
        nl: Plotseling, en doortrekkend naar de rug, of met bijna flauwvallen
        from_age: 50y
      - id: pregnancy
        en: Pregnant or a late period, with strong or one-sided pain, shoulder pain or faintness
        nl: Zwanger of over tijd, met hevige of eenzijdige pijn, schouderpijn of bijna flauwvallen
        from_age: 12y
        under_age: 55y
      - id: groin
        en: With sudden pain in a testicle, or a hard, painful bulge in the groin or navel
        nl: Met plotselinge pijn in een zaadbal, of een harde, pijnlijke bult in de lies of navel
      - id: baby_spells
        en: Spells of screaming, pale and limp in between, or stool like red jelly
        nl: Aanvallen van krijsen, tussendoor bleek en slap, of ontlasting als rode gelei
        under_age: 3y

  - id: digestive_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: vomit
        en: Vomit that is dark green (not yellow), or looks like coffee grounds
        nl: Braaksel dat donkergroen is (niet geel), of op koffiedik lijkt
      - id: stool
        en: Sticky, tar-black stool, or a lot of blood from the bottom
        nl: Plakkerige, pikzwarte ontlasting, of veel bloed uit de anus
      - id: bloody_and_pale
        en: Bloody diarrhoea, and now very pale, bruised or hardly peeing
        nl: Bloederige diarree, en nu erg bleek, blauwe plekken of bijna niet plassen
      - id: blocked
        en: A swollen, painful belly and no stool, with vomiting or no wind at all
        nl: Een opgezette, pijnlijke buik en geen ontlasting, met overgeven of helemaal geen windjes
      - id: no_urine
        en: A painful, full bladder and unable to pee
        nl: Een pijnlijke, volle blaas en niet kunnen plassen
      - id: diabetes
        en: Vomiting with high blood sugar, type 1 diabetes or Addison's disease, or after days of great thirst and peeing a lot
        nl: Overgeven bij een hoge bloedsuiker, diabetes type 1 of de ziekte van Addison, of na dagen van veel dorst en veel plassen
      - id: jaundice
        en: Yellow skin or eyes, with fever or drowsiness
        nl: Gele huid of ogen, met koorts of sufheid

  - id: abdominal_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: worsening
        en: New pain that gets worse by the hour, stays in one spot for hours, or comes in very strong waves
        nl: Nieuwe pijn die met het uur erger wordt, urenlang op één plek zit, of in zeer hevige golven komt
      - id: fever
        en: Fever or repeated vomiting, without diarrhoea
        nl: Koorts of steeds opnieuw overgeven, zonder diarree
      - id: blood
        en: Blood in the stool or pee this week, pain when peeing, or yellow skin or eyes
        nl: Deze week bloed bij de ontlasting of plas, pijn bij het plassen, of gele huid of ogen
      - id: pregnancy
        en: Pregnant or might be, and it is more than heartburn
        nl: Zwanger of misschien zwanger, en het is meer dan maagzuur
        from_age: 12y
        under_age: 55y
      - id: older
        en: The pain is new in the past few days, and has not passed
        nl: De pijn is nieuw sinds een paar dagen, en is niet overgegaan
        from_age: 70y
      - id: risk
        en: A recent operation or blow to the belly, or a weak immune system
        nl: Kort geleden een operatie of klap in de buik, of een lage weerstand
      - id: diarrhoea
        en: It comes with diarrhoea
        nl: Het gaat samen met diarree
        outcome: selfcare
        go_to: vomiting

  - id: abdominal_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: Pain, bloating or heartburn for more than 2 weeks, or it keeps coming back
        nl: Langer dan 2 weken pijn, een opgeblazen gevoel of maagzuur, of het komt steeds terug
      - id: weight
        en: Losing weight, quickly full, food that sticks, or blood in the stool before this week
        nl: Afvallen, snel vol zitten, eten dat blijft hangen, of vóór deze week bloed bij de ontlasting
      - id: bowel_habit
        en: Stool has been different for weeks
        nl: De ontlasting is al weken anders
      - id: painkillers
        en: Stomach pain while using ibuprofen, aspirin or similar
        nl: Maagpijn bij gebruik van ibuprofen, aspirine of iets vergelijkbaars
        from_age: 12y
      - id: bulge
        en: A soft bulge in the groin or navel
        nl: Een zachte bult in de lies of navel

  - id: vomiting_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: belly
        en: Constant belly pain, not just cramps, that is severe or is growing low on the right
        nl: Aanhoudende buikpijn, niet alleen krampen, die hevig is of rechtsonder toeneemt
      - id: groin
        en: Sudden pain in a testicle, or a hard, painful bulge in the groin or navel
        nl: Plotselinge pijn in een zaadbal, of een harde, pijnlijke bult in de lies of navel
      - id: pregnancy
        en: Pregnant or a late period, with strong or one-sided belly pain, shoulder pain or a severe headache
        nl: Zwanger of over tijd, met hevige of eenzijdige buikpijn, schouderpijn of hevige hoofdpijn
        from_age: 12y
        under_age: 55y
      - id: head
        en: A sudden severe headache, a stiff neck, a very painful red eye, or a recent knock to the head
        nl: Plotselinge hevige hoofdpijn, een stijve nek, een heel pijnlijk rood oog, of kort geleden een klap op het hoofd
      - id: dried_out
        en: Very drowsy or too weak to stand, with hardly any pee
        nl: Erg suf of te zwak om te staan, met bijna geen plas
      - id: heart
        en: Chest pain, shortness of breath or a cold sweat with pain in the arm or jaw
        nl: Pijn op de borst, benauwdheid of klam zweet met pijn in de arm of kaak
        from_age: 30y
      - id: allergy
        en: A sudden rash, swelling or wheeze just after food, medicine or a sting
        nl: Plotseling uitslag, zwelling of piepen vlak na eten, een medicijn of een steek
      - id: baby_spells
        en: Spells of screaming, pale and limp in between, or stool like red jelly
        nl: Aanvallen van krijsen, tussendoor bleek en slap, of ontlasting als rode gelei
        under_age: 3y

  - id: vomiting_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: fluids
        en: No drink has stayed down all day, or hardly any pee
        nl: De hele dag blijft er geen drinken binnen, of bijna geen plas
      - id: blood
        en: Blood in the diarrhoea
        nl: Bloed bij de diarree
      - id: long
        en: Vomiting several times a day for more than 2 days, or watery diarrhoea every day for over a week
        nl: Langer dan 2 dagen meerdere keren per dag overgeven, of al meer dan een week elke dag waterdunne diarree
      - id: fever
        en: Fever of 39 °C or more, or any fever after a trip to the tropics
        nl: Koorts van 39 °C of meer, of koorts na een reis naar de tropen
      - id: baby
        en: Repeated or forceful vomiting or watery nappies, not just bringing up a little milk
        nl: Herhaald of krachtig overgeven of waterdunne luiers, niet alleen een mondje melk
        under_age: 1y
      - id: older
        en: Vomiting or watery diarrhoea several times a day
        nl: Meerdere keren per dag overgeven of waterdunne diarree
        from_age: 70y
      - id: medicine
        en: Several times today, while using water tablets, lithium or medicine for diabetes, the heart or the immune system
        nl: Vandaag meerdere keren, bij gebruik van plaspillen, lithium of medicijnen voor diabetes, het hart of de afweer
        from_age: 12y
      - id: pregnancy
        en: Pregnant, with fever, belly pain or weight loss
        nl: Zwanger, met koorts, buikpijn of afvallen
        from_age: 12y
        under_age: 55y

  - id: vomiting_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: recurrent
        en: It has lasted over a week or keeps coming back (nausea in early pregnancy does not count)
        nl: Het duurt langer dan een week of komt steeds terug (misselijkheid vroeg in de zwangerschap telt niet mee)
      - id: weight
        en: Losing weight without trying, or not growing well
        nl: Afvallen zonder het te willen, of niet goed groeien
      - id: medicine
        en: It began with a new medicine
        nl: Het begon bij een nieuw medicijn
        outcome: chat

  - id: bowel_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: belly
        en: Severe belly pain that does not let up, or a hard belly that hurts too much to touch
        nl: Hevige buikpijn die niet afneemt, of een harde buik die te pijnlijk is om aan te raken
      - id: faint
        en: Blood loss with faintness
        nl: Bloedverlies met bijna flauwvallen
      - id: numb
        en: Newly numb between the legs, or back pain with new loss of control of pee or stool
        nl: Sinds kort doof tussen de benen, of rugpijn en ineens plas of ontlasting niet kunnen ophouden
        from_age: 5y
      - id: baby_spells
        en: Spells of screaming, pale and limp in between, or stool like red jelly
        nl: Aanvallen van krijsen, tussendoor bleek en slap, of ontlasting als rode gelei
        under_age: 3y

  - id: bowel_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: blood
        en: Blood mixed through the stool today, or bleeding while on blood thinners
        nl: Vandaag bloed door de ontlasting, of bloedverlies bij bloedverdunners
      - id: belly
        en: Increasing belly pain, vomiting or fever
        nl: Toenemende buikpijn, overgeven of koorts
      - id: swelling
        en: A very painful swelling at the anus
        nl: Een heel pijnlijke zwelling bij de anus
      - id: no_stool
        en: No stool for a week, despite laxatives
        nl: Een week geen ontlasting, ondanks laxeermiddelen
        from_age: 1y
      - id: baby
        en: The baby feeds poorly, has a swollen belly, or has white stool
        nl: De baby drinkt slecht, heeft een opgezette buik, of witte ontlasting
        under_age: 6m

  - id: bowel_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: blood_spots
        en: Blood on the paper or stool more than once
        nl: Meer dan eens bloed op het papier of de ontlasting
      - id: blood_older
        en: Any blood at all, even once
        nl: Bloed gezien, ook al was het één keer
        from_age: 50y
      - id: long
        en: Stool has been different for more than 3 weeks, or remedies do not help
        nl: De ontlasting is langer dan 3 weken anders, of middelen helpen niet
      - id: weight
        en: Losing weight, or unusually tired
        nl: Afvallen, of ongewoon moe
      - id: lump
        en: A lump or pain at the anus for more than a week
        nl: Langer dan een week een bultje of pijn bij de anus

  - id: urinary_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: no_urine
        en: A painful, full bladder and unable to pee
        nl: Een pijnlijke, volle blaas en niet kunnen plassen
      - id: very_ill
        en: Fever, and muddled, drowsy, breathing fast or too weak to stand
        nl: Koorts, en in de war, suf, snel ademen of te zwak om te staan
      - id: side_pain
        en: Pain in the side or back that is unbearable, or comes in severe waves with fever
        nl: Pijn in de zij of rug die ondraaglijk is, of in hevige golven komt met koorts
      - id: numb
        en: Back pain with numbness between the legs, or weak legs
        nl: Rugpijn met een doof gevoel tussen de benen, of slappe benen
      - id: testicle
        en: Sudden, severe pain in a testicle
        nl: Plotselinge, hevige pijn in een zaadbal
      - id: thirst
        en: Great thirst and peeing a lot, with vomiting, drowsiness or deep, fast breathing
        nl: Veel dorst en veel plassen, met overgeven, sufheid of diep, snel ademen

  - id: urinary_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: fever
        en: Fever, shivering or vomiting
        nl: Koorts, rillingen of overgeven
      - id: side_pain
        en: Pain in the side, or in the back under the ribs
        nl: Pijn in de zij, of in de rug onder de ribben
      - id: blood
        en: Blood in the pee
        nl: Bloed in de plas
      - id: little_urine
        en: Hardly any pee all day
        nl: De hele dag bijna niet geplast
      - id: thirst
        en: Very thirsty and peeing a lot, new in the past days or weeks, or with weight loss
        nl: Erg veel dorst en veel plassen, sinds enkele dagen of weken, of met afvallen
      - id: treatment
        en: Getting worse quickly, or no better after 2 days of antibiotics
        nl: Wordt snel erger, of niet beter na 2 dagen antibiotica
      - id: catheter
        en: A catheter that hurts, leaks or does not drain
        nl: Een katheter die pijn doet, lekt of niet doorloopt

  - id: urinary_risk
    en: Is there a reason to be extra careful?
    nl: Is er een reden om extra voorzichtig te zijn?
    checklist_outcome: callPractice
    options:
      - id: male
        en: A man or boy with new pain or burning when peeing, and no discharge from the penis
        nl: Een man of jongen met nieuwe pijn of branderigheid bij het plassen, zonder afscheiding uit de penis
      - id: pregnancy
        en: Pregnant or might be
        nl: Zwanger of misschien zwanger
        under_age: 55y
      - id: condition
        en: Pain when peeing, with diabetes, a kidney condition or a weak immune system
        nl: Pijn bij het plassen, bij diabetes, een nierziekte of een lage weerstand

  - id: urinary_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: long
        en: Leaking, a weak stream or peeing often, for weeks or longer
        nl: Urineverlies, een slappe straal of vaak plassen, al weken of langer
        outcome: book
      - id: discharge
        en: Also discharge, or a chance of an infection from sex
        nl: Ook afscheiding, of kans op een soa
        outcome: book
      - id: burning
        en: Burning or peeing often, and I would like it checked
        nl: Branderig of vaak plassen, en ik wil het laten nakijken
        outcome: book
      - id: familiar
        en: The same burning as on earlier occasions, and I would like treatment
        nl: Dezelfde branderigheid als eerdere keren, en ik wil een behandeling
        outcome: chat
      - id: mild
        en: Mild and familiar, and I would rather wait and see
        nl: Licht en herkenbaar, en ik kijk het liever even aan
        outcome: selfcare

  - id: urinary_onset
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: recent
        en: New pain, burning, urgency or smelly pee in the past days
        nl: Sinds een paar dagen pijn, branderigheid, aandrang of stinkende plas
        outcome: callPractice
      - id: long
        en: Leaking, bedwetting, a weak stream or peeing often, for weeks or longer
        nl: Urineverlies, bedplassen, een slappe straal of vaak plassen, al weken of langer
        outcome: book

  - id: rash_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: allergy
        en: Suddenly swollen lips or tongue, a tight throat, wheezing or faintness
        nl: Plotseling dikke lippen of tong, een dichte keel, piepen of bijna flauwvallen
        note:
          en: If there is an adrenaline pen, use it now.
          nl: Is er een adrenalinepen? Gebruik die nu.
      - id: spots
        en: New red or purple spots that stay when pressed with a glass (scabs and bruises from a knock do not count)
        nl: Nieuwe rode of paarse vlekjes die blijven als u er een glas op drukt (korstjes en blauwe plekken door stoten tellen niet)
      - id: peeling
        en: Large blisters, or skin that peels or feels burnt over a large area, with sores in the mouth or eyes
        nl: Grote blaren, of een groot stuk huid dat loslaat of verbrand aanvoelt, met zweertjes in de mond of ogen
      - id: medicine
        en: Fever and a rash after a new medicine, with a sore mouth, red eyes or a swollen face
        nl: Koorts en uitslag na een nieuw medicijn, met een zere mond, rode ogen of een dik gezicht
      - id: spreading
        en: Skin that is turning dark or is extremely painful, and spreading by the hour
        nl: Huid die donker wordt of extreem pijnlijk is, en met het uur uitbreidt
      - id: very_ill
        en: High fever with a severe headache, drowsiness or faintness
        nl: Hoge koorts met hevige hoofdpijn, sufheid of bijna flauwvallen

  - id: rash_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: hot_skin
        en: A hot, painful red area that is growing, a red streak, or a large, painful boil
        nl: Een warme, pijnlijke rode plek die groeit, een rode streep, of een grote, pijnlijke steenpuist
      - id: blisters
        en: A band or patch of painful blisters on one side (not a cold sore), or blisters spreading over eczema
        nl: Een strook of plek met pijnlijke blaasjes aan één kant (geen koortslip), of blaasjes die zich over eczeem uitbreiden
      - id: fever
        en: Really ill with high fever, or a rough red rash with fever and a sore throat
        nl: Echt ziek met hoge koorts, of ruwe rode uitslag met koorts en keelpijn
      - id: medicine
        en: It began after a new medicine
        nl: Het begon na een nieuw medicijn
      - id: hives
        en: Itchy raised patches that keep spreading, or a swollen face
        nl: Jeukende bulten die blijven uitbreiden, of een gezwollen gezicht
      - id: chickenpox
        en: Chickenpox, or contact with it, in pregnancy, a newborn or with a weak immune system
        nl: Waterpokken, of contact ermee, bij zwangerschap, een pasgeborene of een lage weerstand
      - id: foot_or_colour
        en: Yellow skin, unexplained bruises, or a foot sore with diabetes
        nl: Gele huid, onverklaarde blauwe plekken, of een voetwond bij diabetes
      - id: baby_blisters
        en: Blisters, pus, or a red navel
        nl: Blaasjes, pus, of een rode navel
        under_age: 3m

  - id: rash_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: mole
        en: A mole or spot that changes, bleeds or does not heal
        nl: Een moedervlek of plekje dat verandert, bloedt of niet geneest
        outcome: book
      - id: ring
        en: A growing red ring or patch after a tick bite
        nl: Een groeiende rode ring of vlek na een tekenbeet
        outcome: book
      - id: crusts
        en: Sores with yellow crusts, an inflamed nail edge, or a bad itch that others at home have too
        nl: Wondjes met gele korstjes, een ontstoken nagelrand, of erge jeuk die huisgenoten ook hebben
        outcome: book
      - id: troublesome
        en: It has gone on for weeks, and is widespread or disturbs sleep or daily life
        nl: Het duurt al weken, en is uitgebreid of verstoort de slaap of het dagelijks leven
        outcome: book
      - id: persistent
        en: A mild problem that home care has not cleared, and a photo would show it
        nl: Een lichte klacht die met zelfzorg niet overgaat, en op een foto te zien is
        outcome: chat
      - id: child_spots
        en: Spots or small blisters, as with chickenpox, in a child who drinks and plays
        nl: Vlekjes of blaasjes, zoals bij waterpokken, bij een kind dat drinkt en speelt
        from_age: 3m
        under_age: 12y
        outcome: selfcare
      - id: mild
        en: Something mild, such as a rash, itch, dry or flaky skin, pimples, a cold sore, a wart or lice
        nl: Iets lichts, zoals uitslag, jeuk, droge of schilferende huid, puistjes, een koortslip, een wrat of luizen
        outcome: selfcare

  - id: sting_danger
    en: Does it come with any of these?
    nl: Gaat het samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: airway
        en: Swollen lips or tongue, a tight throat, hoarseness or wheezing
        nl: Dikke lippen of tong, een dichte keel, heesheid of piepen
        note:
          en: If there is an adrenaline pen, use it now.
          nl: Is er een adrenalinepen? Gebruik die nu.
      - id: faint
        en: Feeling faint, or vomiting with a rash all over
        nl: Bijna flauwvallen, of overgeven met uitslag over het hele lichaam
        note:
          en: If there is an adrenaline pen, use it now. Lie down with the legs raised.
          nl: Is er een adrenalinepen? Gebruik die nu. Ga liggen met de benen omhoog.
      - id: earlier_reaction
        en: Just exposed to something that caused a life-threatening reaction before
        nl: Net in aanraking geweest met iets wat eerder een levensbedreigende reactie gaf
        note:
          en: If there is an adrenaline pen, use it as you were taught.
          nl: Is er een adrenalinepen? Gebruik die zoals u het heeft geleerd.
      - id: mouth
        en: Stung inside the mouth or throat, or bitten by a snake
        nl: In de mond of keel gestoken, of door een slang gebeten
      - id: tick_illness
        en: High fever with a severe headache or spreading spots, after a tick bite
        nl: Hoge koorts met hevige hoofdpijn of uitbreidende vlekjes, na een tekenbeet
      - id: spreading
        en: Extreme pain or darkening skin around it, spreading by the hour
        nl: Extreme pijn of donker wordende huid eromheen, met het uur uitbreidend

  - id: sting_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: hives
        en: Itchy raised patches all over, or swollen eyelids
        nl: Jeukende bulten over het hele lichaam, of dikke oogleden
      - id: infected
        en: Redness that keeps growing after 2 days, pus or a red streak
        nl: Roodheid die na 2 dagen nog groeit, pus of een rode streep
      - id: fever
        en: Fever or feeling ill
        nl: Koorts of ziek voelen
      - id: medicine
        en: It is a reaction to a medicine
        nl: Het is een reactie op een medicijn
      - id: many
        en: Many wasp or bee stings at once, or a sting on the eye
        nl: Veel wespen- of bijensteken tegelijk, of een steek op het oog

  - id: sting_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: ring
        en: A growing red ring or patch, days or weeks after a tick bite
        nl: Een groeiende rode ring of vlek, dagen of weken na een tekenbeet
      - id: recurrent
        en: Reactions keep coming back, or seem to be caused by food
        nl: Reacties komen steeds terug, of lijken door eten te komen
      - id: tick_attached
        en: A tick was attached for more than a day, or will not come out
        nl: Een teek zat langer dan een dag vast, of gaat er niet uit
        outcome: chat

  - id: lump_danger
    en: Does any of this fit the lump?
    nl: Past een van deze dingen bij de bult?
    checklist_outcome: emergency
    options:
      - id: groin
        en: A bulge in the groin or navel that is suddenly hard and very painful
        nl: Een bult in de lies of navel die plotseling hard en heel pijnlijk is
      - id: neck
        en: Suddenly swollen lips or tongue, or a swelling in the face or neck that makes breathing or swallowing hard
        nl: Plotseling dikke lippen of tong, of een zwelling in het gezicht of de hals waardoor ademen of slikken moeilijk gaat
      - id: pulsing
        en: A throbbing swelling in the belly, with belly or back pain
        nl: Een kloppende zwelling in de buik, met buik- of rugpijn
        from_age: 50y
      - id: testicle
        en: A suddenly swollen, very painful testicle
        nl: Een plotseling gezwollen, heel pijnlijke zaadbal
      - id: leg_and_breath
        en: One swollen leg, with new shortness of breath or chest pain
        nl: Eén dik been, met nieuwe benauwdheid of pijn op de borst
        from_age: 12y

  - id: lump_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: inflamed
        en: It is red, hot and painful
        nl: Het is rood, warm en pijnlijk
      - id: fever
        en: With high fever, or growing by the day
        nl: Met hoge koorts, of het groeit met de dag
      - id: leg
        en: One whole calf, leg or arm is swollen
        nl: Eén hele kuit, been of arm is dik
      - id: bruises
        en: With unexplained bruises, or looking very pale
        nl: Met onverklaarde blauwe plekken, of erg bleek zien

  - id: lump_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: breast_or_testicle
        en: A lump or change in a breast, armpit or testicle
        nl: Een bult of verandering in een borst, oksel of zaadbal
        outcome: book
      - id: other
        en: Any other lump that is new, growing or troublesome
        nl: Een andere bult die nieuw is, groeit of last geeft
        outcome: book
      - id: glands
        en: Small, tender glands in the neck with a cold, for less than 2 weeks
        nl: Kleine, gevoelige klieren in de hals bij een verkoudheid, korter dan 2 weken
        outcome: selfcare

  - id: wound_danger
    en: Does any of this fit the wound?
    nl: Past een van deze dingen bij de wond?
    checklist_outcome: emergency
    options:
      - id: bleeding
        en: Blood spurts, or still flows after 10 minutes of firm pressure
        nl: Het bloed spuit, of stroomt nog na 10 minuten stevig drukken
        note:
          en: Keep pressing firmly on the wound.
          nl: Blijf stevig op de wond drukken.
      - id: deep
        en: Very large or deep, bone or tendon shows, or a part is cut off
        nl: Heel groot of diep, bot of pees is te zien, of er is een deel af
      - id: function
        en: No feeling or movement beyond the wound
        nl: Geen gevoel of beweging voorbij de wond
      - id: stabbed
        en: A stab in the neck, chest or belly, or a large object is stuck in it
        nl: Een steek in de hals, borst of buik, of er zit een groot voorwerp in
        note:
          en: Leave any object where it is.
          nl: Laat een voorwerp zitten waar het zit.
      - id: spreading
        en: Extreme pain or darkening skin around it, spreading by the hour
        nl: Extreme pijn of donker wordende huid eromheen, met het uur uitbreidend
      - id: spasms
        en: A stiff jaw or muscle spasms in the days or weeks after it
        nl: Een stijve kaak of spierkrampen in de dagen of weken erna

  - id: wound_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: self_harm
        en: The wound was self-inflicted on purpose
        nl: De wond is met opzet zelf toegebracht
        from_age: 10y
        shows_crisis_line: true
      - id: gaping
        en: The edges gape, or it is longer than 5 cm
        nl: De randen wijken, of de wond is langer dan 5 cm
      - id: bite
        en: A bite that broke the skin, a used needle, or contact with a bat
        nl: Een beet door de huid, een gebruikte naald, of contact met een vleermuis
      - id: dirty
        en: A deep prick, or dirt or glass that does not rinse out
        nl: Een diepe prik, of vuil of glas dat er niet uit spoelt
      - id: infected
        en: Growing redness, pus, a red streak or fever
        nl: Toenemende roodheid, pus, een rode streep of koorts
      - id: tetanus
        en: Street dirt or soil got in, and no tetanus jab in the past 10 years
        nl: Er kwam straatvuil of aarde in, en geen tetanusprik in de afgelopen 10 jaar
      - id: risk
        en: An operation wound that has opened, or a foot wound with diabetes
        nl: Een operatiewond die open is gegaan, of een voetwond bij diabetes

  - id: wound_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: slow
        en: It has not healed after 2 weeks
        nl: De wond is na 2 weken niet genezen
      - id: stitches
        en: Stitches need to come out
        nl: Er moeten hechtingen uit

  - id: burn_danger
    en: Does any of this fit the burn?
    nl: Past een van deze dingen bij de brandwond?
    checklist_outcome: emergency
    help:
      en: Cool a fresh burn under lukewarm running water while you answer.
      nl: Koel een verse brandwond onder lauw stromend water terwijl u antwoordt.
    options:
      - id: large
        en: Blistered or open over an area larger than the person's hand
        nl: Blaren of open huid op een plek groter dan de eigen hand
        note:
          en: Keep cooling the burn with lukewarm running water, and keep the rest of the body warm.
          nl: Blijf koelen met lauw stromend water, en houd de rest van het lichaam warm.
      - id: deep
        en: The skin is white, leathery, black or numb
        nl: De huid is wit, leerachtig, zwart of gevoelloos
      - id: location
        en: Blisters on the face, neck or genitals, or all the way round a limb
        nl: Blaren in het gezicht, de hals of op de geslachtsdelen, of rondom een arm of been
      - id: cause
        en: Caused by a harsh chemical or electricity
        nl: Veroorzaakt door een bijtende stof of elektriciteit
      - id: smoke
        en: Breathed in smoke or flames
        nl: Rook of vlammen ingeademd

  - id: burn_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: blisters
        en: Blisters or open skin
        nl: Blaren of open huid
      - id: infected
        en: Growing redness or pus
        nl: Toenemende roodheid of pus
      - id: ill
        en: Fever, shivering, dizziness or vomiting
        nl: Koorts, rillingen, duizeligheid of overgeven
      - id: baby
        en: The baby's skin is red from heat or sun
        nl: De huid van de baby is rood door hitte of zon
        under_age: 1y

  - id: limb_injury_danger
    en: Does any of this fit the injury?
    nl: Past een van deze dingen bij het letsel?
    checklist_outcome: emergency
    options:
      - id: deformed
        en: The arm or leg is at an odd angle or out of its joint, or bone shows
        nl: De arm of het been staat scheef of is uit de kom, of er is bot te zien
      - id: circulation
        en: The hand or foot is numb, cold, white or blue
        nl: De hand of voet is gevoelloos, koud, wit of blauw
      - id: hip
        en: Cannot get up or stand after a fall, with pain in the hip or thigh
        nl: Niet kunnen opstaan of staan na een val, met pijn in de heup of het bovenbeen
      - id: pressure
        en: Unbearable, increasing pain in a tightly swollen limb or under a cast
        nl: Ondraaglijke, toenemende pijn in een strak gezwollen arm of been, of onder gips
      - id: spine
        en: Also bad neck or back pain, or short of breath
        nl: Ook erge nek- of rugpijn, of benauwd

  - id: limb_injury_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: cannot_use
        en: Cannot take four steps, or cannot use the arm or hand
        nl: Geen vier stappen kunnen lopen, of de arm of hand niet kunnen gebruiken
      - id: bone
        en: Heard a crack or snap, or one spot on the bone is very painful
        nl: Een krak of knap gehoord, of één plek op het bot is heel pijnlijk
      - id: finger
        en: A finger or toe is crooked or will not straighten
        nl: Een vinger of teen staat scheef of kan niet strekken
      - id: swelling
        en: A knee, elbow or wrist swelled up a lot straight away, or a joint is locked
        nl: Een knie, elleboog of pols werd meteen erg dik, of een gewricht zit op slot
      - id: worsening
        en: Pain or swelling is still increasing after 2 days, or there is fever
        nl: De pijn of zwelling neemt na 2 dagen nog toe, of er is koorts
      - id: blood_thinners
        en: A large, growing bruise while on blood thinners
        nl: Een grote, groeiende bloeduitstorting bij bloedverdunners
      - id: baby
        en: The baby has a bruise or swelling, or moves a limb less
        nl: De baby heeft een blauwe plek of zwelling, of beweegt een arm of been minder
        under_age: 1y

  - id: limb_injury_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: No better after 2 weeks
        nl: Na 2 weken niet beter
      - id: unstable
        en: The joint keeps giving way or catching
        nl: Het gewricht zakt steeds door of hapert
      - id: falls
        en: Fell more than once this year, or for no clear reason
        nl: Dit jaar vaker gevallen, of zonder duidelijke reden
        from_age: 65y

  - id: trunk_injury_danger
    en: Has any of this happened since?
    nl: Is sindsdien een van deze dingen gebeurd?
    checklist_outcome: emergency
    options:
      - id: breathless
        en: Short of breath, or coughing up blood
        nl: Benauwd, of bloed ophoesten
      - id: belly
        en: Severe or increasing belly pain, pain in the shoulder tip, or feeling faint
        nl: Hevige of toenemende buikpijn, pijn boven op de schouder, of bijna flauwvallen
      - id: nerve_signs
        en: Weak or numb legs, or no control of pee or stool
        nl: Slappe of dove benen, of plas of ontlasting niet kunnen ophouden
      - id: cannot_stand
        en: Cannot get up or stand
        nl: Niet kunnen opstaan of staan

  - id: trunk_injury_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: pain
        en: Too painful to breathe deeply, cough or walk
        nl: Te pijnlijk om diep te ademen, te hoesten of te lopen
      - id: urine
        en: Blood in the pee, vomiting or fever
        nl: Bloed in de plas, overgeven of koorts
      - id: risk
        en: Uses blood thinners, has brittle bones, or is pregnant
        nl: Gebruikt bloedverdunners, heeft botontkalking, of is zwanger
      - id: baby
        en: The baby fell, or has a bruise
        nl: De baby is gevallen, of heeft een blauwe plek
        under_age: 1y

  - id: trunk_injury_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: No better after 3 weeks
        nl: Na 3 weken niet beter
      - id: falls
        en: Falls keep happening, or have no clear reason
        nl: Vallen gebeurt steeds weer, of zonder duidelijke reden

  - id: head_injury_danger
    en: Has any of this happened since the knock?
    nl: Is een van deze dingen gebeurd sinds de klap?
    checklist_outcome: emergency
    options:
      - id: drowsy
        en: Was knocked out, had a fit, or is getting drowsy or confused
        nl: Was buiten kennis, had een aanval, of wordt suf of verward
      - id: vomiting
        en: Vomiting more than once, or a severe headache that keeps getting worse
        nl: Meer dan eens overgeven, of hevige hoofdpijn die steeds erger wordt
      - id: nerve_signs
        en: Trouble seeing, speaking or walking, or weak or tingling limbs
        nl: Moeite met zien, praten of lopen, of slappe of tintelende armen of benen
      - id: skull
        en: Clear fluid from nose or ear, blood from an ear, bruising behind it, or a dent
        nl: Helder vocht uit neus of oor, bloed uit een oor, een blauwe plek erachter, of een deuk
      - id: force
        en: A road accident or heavy blow, a fall of more than 1 metre or 5 stairs, or severe neck pain
        nl: Een verkeersongeluk of zware klap, een val van meer dan 1 meter of 5 treden, of hevige nekpijn
        note:
          en: Keep the head and neck as still as possible.
          nl: Houd het hoofd en de nek zo stil mogelijk.
      - id: blood_thinners
        en: Uses blood thinners, and it was a fall or a hard knock, or there is a headache
        nl: Gebruikt bloedverdunners, en het was een val of harde klap, of er is hoofdpijn

  - id: head_injury_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: memory
        en: Was dazed for a moment, or cannot remember what happened
        nl: Was even versuft, of weet niet meer wat er gebeurde
        from_age: 2y
      - id: symptoms
        en: In the first days, vomited once, a headache that stays, or acting differently
        nl: In de eerste dagen één keer overgegeven, hoofdpijn die blijft, of ander gedrag
      - id: clotting
        en: Uses blood thinners, has a clotting problem, or had brain surgery
        nl: Gebruikt bloedverdunners, heeft een stollingsziekte, of had een hersenoperatie
      - id: alcohol
        en: Had been drinking or using drugs
        nl: Had gedronken of drugs gebruikt
        from_age: 12y
      - id: wound
        en: A gaping wound, a crooked nose, or teeth that no longer fit
        nl: Een wijkende wond, een scheve neus, of tanden die niet meer passen
      - id: baby
        en: The baby fell, or has a bump or bruise
        nl: De baby is gevallen, of heeft een bult of blauwe plek
        under_age: 1y
      - id: older
        en: It was a fall, or a hard knock
        nl: Het was een val, of een harde klap
        from_age: 65y

  - id: head_injury_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: Headache, dizziness or poor concentration for more than 2 weeks
        nl: Langer dan 2 weken hoofdpijn, duizeligheid of slechte concentratie
      - id: falls
        en: Falls or knocks keep happening
        nl: Vallen of stoten gebeurt steeds weer

  - id: back_pain_danger
    en: Does the pain come with any of these?
    nl: Gaat de pijn samen met een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: saddle
        en: Numbness between the legs or around the buttocks
        nl: Een doof gevoel tussen de benen of rond de billen
      - id: bladder
        en: Newly unable to pee, or to hold pee or stool
        nl: Ineens niet kunnen plassen, of plas of ontlasting niet kunnen ophouden
      - id: both_legs
        en: New weakness, numbness or tingling in both legs or both arms
        nl: Nieuw krachtverlies, doof gevoel of tintelingen in beide benen of beide armen
      - id: weakness_with_illness
        en: A leg is getting weak, with fever or in someone who has had cancer
        nl: Een been wordt slap, met koorts of bij iemand die kanker heeft gehad
      - id: chest
        en: Chest pain, shortness of breath, a cold sweat or feeling faint
        nl: Pijn op de borst, benauwdheid, klam zweet of bijna flauwvallen
      - id: tearing
        en: Sudden, severe pain in the back or side that was not set off by a movement, and is tearing or the same in every position
        nl: Plotselinge, hevige pijn in de rug of zij die niet door een beweging kwam, en scheurend is of in elke houding even erg
      - id: accident
        en: It began in the past days with a crash at speed, a dive or a fall from a height
        nl: Het begon de afgelopen dagen met een harde botsing, een duik of een val van hoogte
      - id: spasms
        en: Spasms of the whole back or neck, with a jaw that will not open
        nl: Krampen in de hele rug of nek, met een kaak die niet opengaat

  - id: back_pain_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: fever
        en: Fever or feeling ill
        nl: Koorts of ziek voelen
      - id: urinary
        en: Pain or blood when peeing, or waves of pain in the side
        nl: Pijn of bloed bij het plassen, of golven van pijn in de zij
      - id: weakness
        en: Loss of strength in one leg, foot or arm
        nl: Krachtverlies in één been, voet of arm
      - id: severe
        en: Getting worse quickly, unbearable despite painkillers, or new after a road accident
        nl: Wordt snel erger, is ondraaglijk ondanks pijnstillers, of is nieuw na een aanrijding
      - id: history
        en: New pain in someone who has had cancer or has a weak immune system
        nl: Nieuwe pijn bij iemand die kanker heeft gehad of een lage weerstand heeft
      - id: fracture_risk
        en: Sudden pain after a fall, or with brittle bones or long use of prednisone
        nl: Plotselinge pijn na een val, of bij botontkalking of lang gebruik van prednison
        from_age: 50y
      - id: pregnancy
        en: Pregnant, and the pain comes in regular waves
        nl: Zwanger, en de pijn komt in regelmatige golven
        from_age: 12y
        under_age: 55y

  - id: back_pain_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: No better after 3 weeks, or normal activities are still impossible after a week
        nl: Na 3 weken niet beter, of gewone bezigheden lukken na een week nog niet
      - id: radiating
        en: Pain or tingling that runs down below the knee or elbow
        nl: Pijn of tintelingen die doortrekken tot onder de knie of elleboog
      - id: night
        en: Worse at night or at rest for more than a week, or with weight loss
        nl: Al meer dan een week erger 's nachts of in rust, of met afvallen
      - id: child
        en: The child has had it for more than a few days
        nl: Het kind heeft het langer dan een paar dagen
        under_age: 12y

  - id: joint_pain_danger
    en: Does any of this fit?
    nl: Past een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: leg_and_breath
        en: One painful or swollen leg, with new shortness of breath or chest pain
        nl: Eén pijnlijk of dik been, met nieuwe benauwdheid of pijn op de borst
      - id: cold_limb
        en: An arm or leg is suddenly painful, cold, and white or blue
        nl: Een arm of been is plotseling pijnlijk, koud, en wit of blauw
      - id: nerve_signs
        en: Both legs getting weak or numb within hours or days, or numb between the legs
        nl: Beide benen worden binnen uren of dagen slap of doof, of doof tussen de benen
      - id: heart
        en: Arm or shoulder pain with sweating, nausea or a tight chest
        nl: Pijn in de arm of schouder met zweten, misselijkheid of druk op de borst
        from_age: 30y
      - id: joint_fever
        en: Fever, with one joint that is too painful to move or stand on
        nl: Koorts, met één gewricht dat te pijnlijk is om te bewegen of op te staan
      - id: spreading
        en: Extreme pain with tight swelling or darkening skin, worse by the hour
        nl: Extreme pijn met strakke zwelling of donker wordende huid, met het uur erger

  - id: joint_pain_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: calf
        en: One calf or leg has become swollen or warm, or one calf newly hurts at rest without a strain
        nl: Eén kuit of been is dik of warm geworden, of één kuit doet sinds kort pijn in rust zonder overbelasting
      - id: hot_joint
        en: A joint is red and hot, or suddenly swollen and very painful
        nl: Een gewricht is rood en warm, of plotseling dik en heel pijnlijk
      - id: fever
        en: Fever, or a growing red patch on the skin
        nl: Koorts, of een groeiende rode plek op de huid
      - id: cannot_use
        en: Cannot stand on it or use it
        nl: Er niet op kunnen staan of het niet kunnen gebruiken
      - id: limp
        en: A new limp without an injury
        nl: Ineens mank lopen zonder ongeluk
        under_age: 16y
      - id: both_legs
        en: Both legs swelling quickly, with breathlessness or in pregnancy
        nl: Beide benen worden snel dik, met kortademigheid of in de zwangerschap
        from_age: 12y
      - id: other
        en: Muscle pain with cola-coloured pee, or a foot sore with diabetes
        nl: Spierpijn met colakleurige plas, of een voetwond bij diabetes
        from_age: 12y

  - id: joint_pain_routine
    en: Does any of this apply?
    nl: Geldt een van deze dingen?
    checklist_outcome: book
    options:
      - id: long
        en: Pain for more than 2 weeks, or it keeps coming back
        nl: Langer dan 2 weken pijn, of het komt steeds terug
      - id: swelling
        en: Swollen joints or ankles, or long stiffness in the morning
        nl: Dikke gewrichten of enkels, of lang stijf in de ochtend
      - id: tingling
        en: Tingling, numbness or less strength
        nl: Tintelingen, een doof gevoel of minder kracht
      - id: daily_life
        en: It has disturbed sleep, walking or work for more than a week
        nl: Het verstoort al meer dan een week slapen, lopen of werken

  - id: suicide_risk
    en: Are there thoughts of suicide or self-harm?
    nl: Zijn er gedachten aan zelfmoord of zelfbeschadiging?
    unsure_shows_crisis_line: true
    help:
      en: Many people have such thoughts at some time. An honest answer helps us get the right help.
      nl: Veel mensen hebben weleens zulke gedachten. Met een eerlijk antwoord vinden we de juiste hulp.
    options:
      - id: plan
        en: Yes, with a plan to act on them, or it is not possible to stay safe
        nl: Ja, met een plan om het te doen, of veilig blijven lukt niet
        outcome: emergency
        shows_crisis_line: true
      - id: thoughts
        en: Yes, or a feeling that life is not worth living, but no plan
        nl: Ja, of het gevoel dat het leven geen zin heeft, maar zonder plan
        outcome: callPractice
        shows_crisis_line: true
      - id: no_thoughts
        en: 'No'
        nl: Nee

  - id: mood_urgent
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: danger
        en: Someone is in danger right now because of this
        nl: Er is hierdoor op dit moment iemand in gevaar
        outcome: emergency
      - id: severe_withdrawal
        en: Confused, seeing things or a fit after stopping alcohol or drugs
        nl: In de war, dingen zien of een aanval na stoppen met alcohol of drugs
        from_age: 12y
        outcome: emergency
      - id: after_birth
        en: Out of touch with reality in the weeks after giving birth
        nl: In de weken na de bevalling het contact met de werkelijkheid kwijt
        from_age: 12y
        under_age: 55y
        outcome: emergency
      - id: reality
        en: Hearing or seeing things that others do not, or extreme suspicion
        nl: Dingen horen of zien die anderen niet merken, of extreme achterdocht
      - id: behaviour
        en: Very different behaviour, such as days without sleep and full of energy
        nl: Heel ander gedrag, zoals dagen niet slapen en vol energie zijn
      - id: crisis
        en: Unable to eat, drink or care for yourself or your baby, or panic that does not settle
        nl: Niet meer kunnen eten, drinken of voor uzelf of uw baby zorgen, of paniek die niet zakt
      - id: withdrawal
        en: Shaking and sweating after stopping alcohol, drugs or medicines
        nl: Trillen en zweten na stoppen met alcohol, drugs of medicijnen
        from_age: 12y
      - id: unsafe
        en: Not safe at home
        nl: Thuis niet veilig

  - id: mood_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: long
        en: It has lasted more than 2 weeks, or keeps coming back
        nl: Het duurt langer dan 2 weken, of komt steeds terug
        outcome: book
      - id: not_coping
        en: Work, school or home life is suffering
        nl: Werk, school of het leven thuis lijdt eronder
        outcome: book
      - id: habits
        en: There are problems with alcohol, drugs, gambling or eating
        nl: Er zijn problemen met alcohol, drugs, gokken of eten
        outcome: book
      - id: recent
        en: It began recently, and daily life is still manageable
        nl: Het begon kort geleden, en het dagelijks leven lukt nog
        outcome: selfcare

  - id: general_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: heart
        en: Suddenly unwell, with a cold sweat, breathlessness, or pain in the chest, arm or jaw
        nl: Plotseling onwel, met klam zweet, benauwdheid, of pijn in de borst, arm of kaak
        from_age: 30y
      - id: nerve_signs
        en: Sudden loss of sight or balance, or legs that are quickly getting weaker
        nl: Plotseling verlies van zicht of evenwicht, of benen die snel slapper worden
      - id: drowsy
        en: Drowsy, muddled or too weak to stand, with fever, yellow skin, or after heat or cold
        nl: Suf, in de war of te zwak om te staan, met koorts, gele huid, of na hitte of kou
      - id: thirst
        en: Great thirst with vomiting, drowsiness, or deep, fast breathing
        nl: Veel dorst met overgeven, sufheid, of diep, snel ademen
      - id: steroids
        en: Vomiting and very weak, with Addison's disease or after stopping long use of prednisone
        nl: Overgeven en erg slap, bij de ziekte van Addison of na stoppen met lang gebruik van prednison
      - id: blood_loss
        en: Sticky, tar-black stool, or blood loss with faintness
        nl: Plakkerige, pikzwarte ontlasting, of bloedverlies met bijna flauwvallen
      - id: spasms
        en: A first fit, or painful spasms of the jaw and body
        nl: Een eerste aanval met schokken, of pijnlijke krampen in kaak en lichaam
      - id: fumes
        en: Headache and nausea without fever, in others at home too, that ease outdoors
        nl: Hoofdpijn en misselijkheid zonder koorts, ook bij huisgenoten, die buiten minder worden
        note:
          en: Go outside now, with everyone in the house.
          nl: Ga nu naar buiten, met iedereen in huis.

  - id: tiredness_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: suicidal_thoughts
        en: Thoughts of suicide, or that life is not worth living
        nl: Gedachten aan zelfmoord, of dat het leven geen zin heeft
        from_age: 10y
        shows_crisis_line: true
      - id: thirst
        en: Very thirsty and peeing a lot, new in the past days or weeks, or with weight loss
        nl: Erg veel dorst en veel plassen, sinds enkele dagen of weken, of met afvallen
      - id: colour
        en: Yellow skin or eyes, or unexplained bruises
        nl: Gele huid of ogen, of onverklaarde blauwe plekken
      - id: breathless
        en: Newly out of breath with light effort, or a racing heart at rest
        nl: Sinds kort buiten adem bij lichte inspanning, of een heel snelle hartslag in rust
      - id: sudden
        en: Became much weaker within a few days, or has high fever
        nl: Binnen een paar dagen veel zwakker geworden, of hoge koorts

  - id: tiredness_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: other_signs
        en: Also weight change, thirst, swollen glands, night sweats, heavy periods or pauses in breathing at night
        nl: Ook gewichtsverandering, dorst, dikke klieren, nachtzweten, hevige menstruaties of adempauzes 's nachts
        outcome: book
      - id: low_mood
        en: Mostly because of low mood, worry or stress
        nl: Vooral door somberheid, piekeren of stress
        from_age: 4y
        go_to: mood
      - id: long
        en: It has lasted more than 4 weeks, or has got in the way of daily life for 2 weeks
        nl: Het duurt langer dan 4 weken, of staat het dagelijks leven al 2 weken in de weg
        outcome: book
      - id: unexplained
        en: It has lasted weeks with no clear reason
        nl: Het duurt al weken zonder duidelijke reden
        outcome: book
      - id: recent
        en: It is recent, for example after a busy time, short nights or a cold
        nl: Het is van kort geleden, bijvoorbeeld na drukte, korte nachten of een verkoudheid
        outcome: selfcare

  - id: pregnancy_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: bleeding
        en: Bleeding that soaks a pad within an hour or comes with faintness, or flowing, bright red blood after 24 weeks of pregnancy
        nl: Bloedverlies met een verband vol binnen een uur of met bijna flauwvallen, of stromend, helderrood bloed na 24 weken zwangerschap
      - id: pain
        en: Severe, constant belly pain, or a belly that stays hard
        nl: Hevige, aanhoudende buikpijn, of een buik die hard blijft
      - id: early_pain
        en: In the first months, strong pain on one side, shoulder pain or faintness
        nl: In de eerste maanden hevige pijn aan één kant, schouderpijn of bijna flauwvallen
      - id: birth
        en: The baby is coming now, or the cord can be seen or felt
        nl: De baby komt nu, of de navelstreng is te zien of te voelen
      - id: headache
        en: A fit, or after 20 weeks or the birth, a severe headache or a headache with sight problems or upper belly pain
        nl: Een aanval met schokken, of na 20 weken of de bevalling hevige hoofdpijn of hoofdpijn met slecht zien of pijn boven in de buik
      - id: breathless
        en: Sudden shortness of breath or chest pain
        nl: Plotselinge benauwdheid of pijn op de borst
      - id: fever
        en: High fever with shaking chills, faintness or a racing heart
        nl: Hoge koorts met koude rillingen, bijna flauwvallen of een heel snelle hartslag
      - id: after_birth
        en: After the birth, out of touch with reality, or about to harm yourself or the baby
        nl: Na de bevalling het contact met de werkelijkheid kwijt, of op het punt uzelf of de baby iets aan te doen
        shows_crisis_line: true

  - id: pregnancy_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    help:
      en: You can also call your midwife about these, day and night.
      nl: U kunt hiervoor ook uw verloskundige bellen, dag en nacht.
    options:
      - id: thoughts
        en: Thoughts of suicide, or of harming the baby
        nl: Gedachten aan zelfmoord, of om de baby iets aan te doen
        shows_crisis_line: true
      - id: movements
        en: The baby moves less or differently
        nl: De baby beweegt minder of anders
      - id: loss
        en: Bleeding or leaking fluid in pregnancy, contractions, belly pain or a fall
        nl: Bloed- of vochtverlies in de zwangerschap, weeën, buikpijn of een val
      - id: headache
        en: After 20 weeks, a headache, a suddenly puffy face, or itchy hands and feet
        nl: Na 20 weken hoofdpijn, plotseling een opgezet gezicht, of jeukende handen en voeten
      - id: fever
        en: Fever, pain when peeing, smelly discharge or a red, painful breast
        nl: Koorts, pijn bij het plassen, stinkende afscheiding of een rode, pijnlijke borst
      - id: vomiting
        en: Cannot keep drinks down, hardly peeing, or losing weight from vomiting
        nl: Drinken niet binnenhouden, bijna niet plassen, of afvallen door overgeven
      - id: leg
        en: One painful, swollen leg
        nl: Eén pijnlijk, dik been

  - id: pregnancy_routine
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: mood
        en: Feeling low or anxious
        nl: Somber of angstig
        outcome: book
      - id: unplanned
        en: The pregnancy is unplanned, and I want to talk about it
        nl: De zwangerschap is ongepland, en ik wil erover praten
        outcome: book
      - id: complaint
        en: A complaint that needs to be looked at
        nl: Een klacht waar iemand naar moet kijken
        outcome: book
      - id: question
        en: A question, for example about medicines or finding a midwife
        nl: Een vraag, bijvoorbeeld over medicijnen of een verloskundige vinden
        outcome: chat
      - id: mild
        en: Mild nausea in the first months, or mild heartburn, and eating and drinking are fine
        nl: Lichte misselijkheid in de eerste maanden, of licht maagzuur, en eten en drinken lukken goed
        outcome: selfcare

  - id: vaginal_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: bleeding
        en: Heavy bleeding with faintness, soaking a pad every hour while pregnant or after birth, or flowing blood after 24 weeks of pregnancy
        nl: Hevig bloedverlies met bijna flauwvallen, elk uur een verband vol in de zwangerschap of na de bevalling, of stromend bloed na 24 weken zwangerschap
      - id: pain
        en: Sudden, severe pain low in the belly, unlike period pain
        nl: Plotselinge, hevige pijn onder in de buik, anders dan menstruatiepijn
      - id: pregnancy
        en: Pregnant or a late period, with strong or one-sided pain, shoulder pain or faintness
        nl: Zwanger of over tijd, met hevige of eenzijdige pijn, schouderpijn of bijna flauwvallen
        from_age: 12y
        under_age: 55y
      - id: tampon
        en: Suddenly very ill with high fever, while using a tampon or after a birth or procedure
        nl: Plotseling erg ziek met hoge koorts, bij tampongebruik of na een bevalling of ingreep
        from_age: 10y

  - id: vaginal_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: pregnancy
        en: Bleeding, pain or leaking fluid, and pregnant or might be
        nl: Bloedverlies, pijn of vochtverlies, en zwanger of misschien zwanger
        from_age: 12y
        under_age: 55y
      - id: fever
        en: Fever, or new pain low in the belly that is not period pain
        nl: Koorts, of nieuwe pijn onder in de buik die geen menstruatiepijn is
      - id: heavy
        en: Soaking a pad or tampon every 1 to 2 hours
        nl: Elke 1 tot 2 uur een verband of tampon vol
      - id: sores
        en: Very painful blisters or swelling
        nl: Heel pijnlijke blaasjes of zwelling
      - id: stuck
        en: A tampon or something else will not come out
        nl: Een tampon of iets anders gaat er niet uit
      - id: child
        en: Bleeding or an injury
        nl: Bloedverlies of een verwonding
        under_age: 10y

  - id: vaginal_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: bleeding
        en: Bleeding after the menopause, after sex or between periods
        nl: Bloedverlies na de overgang, na seks of tussen menstruaties
        from_age: 10y
        outcome: book
      - id: discharge
        en: Smelly or coloured discharge, a lump, pain, lasting itch, or a chance of an infection from sex
        nl: Riekende of gekleurde afscheiding, een bultje, pijn, aanhoudende jeuk, of kans op een soa
        outcome: book
      - id: periods
        en: Heavy, very painful or absent periods, or menopause symptoms
        nl: Hevige, erg pijnlijke of uitblijvende menstruaties, of overgangsklachten
        from_age: 10y
        outcome: book
      - id: recurrent
        en: Familiar itching that keeps returning, does not clear, or comes in pregnancy
        nl: Bekende jeuk die steeds terugkomt, niet overgaat, of in de zwangerschap komt
        from_age: 12y
        outcome: chat
      - id: itch
        en: Mild itching with white, odourless discharge, and not pregnant
        nl: Lichte jeuk met witte, geurloze afscheiding, en niet zwanger
        from_age: 12y
        outcome: selfcare
      - id: cramps
        en: The usual period cramps
        nl: De gewone menstruatiekramp
        from_age: 10y
        outcome: selfcare

  - id: male_genital_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: testicle
        en: Pain in a testicle that is sudden and severe, or comes with nausea or belly pain
        nl: Pijn in een zaadbal die plotseling en hevig is, of samengaat met misselijkheid of buikpijn
      - id: erection
        en: A painful erection for more than 2 hours, or a serious injury
        nl: Een pijnlijke erectie van meer dan 2 uur, of een ernstige verwonding
      - id: foreskin
        en: The foreskin is stuck behind the tip, which is swelling or turning blue
        nl: De voorhuid zit vast achter de eikel, die dik of blauw wordt
      - id: no_urine
        en: A painful, full bladder and unable to pee
        nl: Een pijnlijke, volle blaas en niet kunnen plassen
      - id: spreading
        en: Very ill with fever, and the skin there is turning red or dark fast
        nl: Erg ziek met koorts, en de huid daar wordt snel rood of donker

  - id: male_genital_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: testicle
        en: A testicle became painful or swollen in the past days
        nl: Een zaadbal werd de afgelopen dagen pijnlijk of dik
      - id: fever
        en: Fever
        nl: Koorts
      - id: blood
        en: Blood in the pee, or peeing has suddenly become difficult
        nl: Bloed in de plas, of plassen gaat ineens moeilijk
      - id: sores
        en: Very painful blisters or swelling
        nl: Heel pijnlijke blaasjes of zwelling

  - id: sexual_health_urgent
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: severe_pain
        en: Sudden, severe pain in the lower belly or a testicle, or one-sided belly pain with a late period
        nl: Plotselinge, hevige pijn in de onderbuik of een zaadbal, of eenzijdige buikpijn en over tijd
        outcome: emergency
      - id: pill_breathless
        en: Sudden shortness of breath or chest pain while on the pill
        nl: Plotselinge benauwdheid of pijn op de borst bij pilgebruik
        outcome: emergency
      - id: morning_after
        en: Emergency contraception is needed
        nl: Er is noodanticonceptie nodig
        under_age: 55y
      - id: hiv
        en: Possible contact with HIV in the past 3 days
        nl: Mogelijk contact met hiv in de afgelopen 3 dagen
      - id: assault
        en: Recent sex without consent
        nl: Kort geleden seks zonder toestemming
        note:
          en: This is not your fault. Centrum Seksueel Geweld also helps day and night on 0800-0188.
          nl: Dit is niet uw schuld. Het Centrum Seksueel Geweld helpt ook dag en nacht via 0800-0188.
      - id: fever
        en: Fever, lower belly pain or one painful, swollen leg
        nl: Koorts, pijn in de onderbuik of één pijnlijk, dik been

  - id: sexual_health_routine
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: test
        en: Symptoms after sex, or I want a test
        nl: Klachten na seks, of ik wil een test
        outcome: book
      - id: consultation
        en: Starting or changing contraception, or a problem with sex
        nl: Beginnen met of wisselen van anticonceptie, of een probleem met seks
        outcome: book
      - id: question
        en: A question, for example about a missed pill
        nl: Een vraag, bijvoorbeeld over een vergeten pil
        outcome: chat

  - id: unwell_child_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: spell
        en: Had a fit, or a spell of going limp, blue or not breathing
        nl: Had een aanval met schokken, of werd even slap of blauw of ademde niet
      - id: vomit
        en: Green vomit, or stool like red jelly
        nl: Groen braaksel, of ontlasting als rode gelei
      - id: screaming
        en: Spells of screaming, and pale and limp in between
        nl: Aanvallen van krijsen, en tussendoor bleek en slap
      - id: groin
        en: A hard, painful swelling in the groin or a testicle
        nl: Een harde, pijnlijke zwelling in de lies of een zaadbal
      - id: not_feeding
        en: Too sleepy or breathless to drink
        nl: Te suf of benauwd om te drinken
      - id: injury
        en: Was shaken, or is different since a fall
        nl: Is geschud, of is anders sinds een val

  - id: unwell_child_course
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: colour
        en: Yellow skin, unexplained bruises, or forceful vomiting after every feed
        nl: Gele huid, onverklaarde blauwe plekken, of krachtig overgeven na elke voeding
        outcome: callPractice
      - id: exhausted
        en: I cannot cope with the crying any longer
        nl: Ik kan het huilen niet meer aan
        outcome: callPractice
        note:
          en: Lay the child down safely in the cot and step away for a moment. Never shake a child.
          nl: Leg het kind veilig in bed en loop even weg. Schud een kind nooit.
      - id: growth
        en: Worries about growth or development, or crying for hours on most days
        nl: Zorgen over groei of ontwikkeling, of bijna elke dag urenlang huilen
        outcome: book
      - id: teething
        en: Sore gums and dribbling, and otherwise well
        nl: Pijnlijk tandvlees en kwijlen, en verder fit
        from_age: 3m
        under_age: 3y
        go_to: mouth
      - id: question
        en: Drinking and alert, but I have a question
        nl: Drinkt goed en is alert, maar ik heb een vraag
        outcome: chat

  - id: medicine_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: allergy
        en: Swollen lips or tongue, wheezing or faintness after a medicine
        nl: Dikke lippen of tong, piepen of bijna flauwvallen na een medicijn
      - id: peeling
        en: A rash with sores in the mouth or eyes, or with blistering or peeling skin
        nl: Uitslag met zweertjes in de mond of ogen, of met blaren of loslatende huid
      - id: overdose
        en: Took far too much, or a child swallowed someone's medicines
        nl: Veel te veel ingenomen, of een kind heeft medicijnen van een ander ingeslikt
      - id: stool
        en: Sticky, tar-black stool
        nl: Plakkerige, pikzwarte ontlasting
      - id: stiff
        en: High fever with stiff or twitching muscles and agitation
        nl: Hoge koorts met stijve of schokkende spieren en onrust
      - id: drowsy
        en: Much more drowsy than usual, with slow breathing, slurred speech or unsteady walking
        nl: Veel suffer dan anders, met traag ademen, onduidelijk praten of onvast lopen

  - id: medicine_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: wrong_dose
        en: Took a double dose or the wrong medicine
        nl: Een dubbele dosis of het verkeerde medicijn genomen
      - id: run_out
        en: Out of a medicine that cannot be missed today, such as insulin
        nl: Een medicijn is op dat vandaag niet gemist kan worden, zoals insuline
      - id: reaction
        en: A rash, fever, yellow skin or bleeding since starting it
        nl: Uitslag, koorts, gele huid of bloedingen sinds het begin ervan
      - id: vomiting
        en: Cannot keep important medicines down
        nl: Belangrijke medicijnen blijven niet binnen

  - id: measurements_danger
    en: Is there any of this?
    nl: Is er sprake van een van deze dingen?
    checklist_outcome: emergency
    options:
      - id: low_sugar
        en: Low sugar, and drowsy, muddled or unable to swallow
        nl: Lage suiker, en suf, in de war of niet kunnen slikken
        note:
          en: Put nothing in the mouth of someone who cannot swallow. Use glucagon if there is any.
          nl: Stop niets in de mond van iemand die niet kan slikken. Gebruik glucagon als dat er is.
      - id: high_sugar
        en: High sugar or great thirst, with vomiting, belly pain, drowsiness or deep, fast breathing
        nl: Hoge suiker of veel dorst, met overgeven, buikpijn, sufheid of diep, snel ademen
      - id: pressure
        en: Very high blood pressure with chest pain, breathlessness, a severe headache or sight problems
        nl: Heel hoge bloeddruk met pijn op de borst, benauwdheid, hevige hoofdpijn of slecht zien

  - id: measurements_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: low_sugar
        en: Sugar below 4 mmol/l that stays low or keeps dropping after eating
        nl: Suiker onder 4 mmol/l die na eten laag blijft of steeds weer daalt
      - id: high_sugar
        en: Sugar that stays above 15 mmol/l, or diabetes with fever or a foot sore
        nl: Suiker die boven 15 mmol/l blijft, of diabetes met koorts of een voetwond
      - id: thirst
        en: Very thirsty and peeing a lot, new in the past days or weeks, or with weight loss
        nl: Erg veel dorst en veel plassen, sinds enkele dagen of weken, of met afvallen
      - id: pressure
        en: Blood pressure above 180/120 on a second reading
        nl: Bloeddruk boven 180/120, ook bij een tweede meting
      - id: pregnancy
        en: Pregnant, with blood pressure above 140/90
        nl: Zwanger, met een bloeddruk boven 140/90
        from_age: 12y
        under_age: 55y

  - id: measurements_routine
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: raised
        en: Readings are often too high or too low, or I want a check
        nl: De waarden zijn vaak te hoog of te laag, of ik wil een controle
        outcome: book
      - id: question
        en: I want to pass on readings or ask a question
        nl: Ik wil waarden doorgeven of een vraag stellen
        outcome: chat

  - id: other_urgent
    en: And any of these?
    nl: En een van deze dingen?
    checklist_outcome: callPractice
    options:
      - id: stuck_in_throat
        en: Swallowed an object, and now drooling, unable to swallow or breathing noisily
        nl: Een voorwerp ingeslikt, en nu kwijlen, niet kunnen slikken of hoorbaar ademen
        outcome: emergency
      - id: suicidal_thoughts
        en: Thoughts of suicide or self-harm
        nl: Gedachten aan zelfmoord of zelfbeschadiging
        from_age: 10y
        shows_crisis_line: true
      - id: pain
        en: Severe pain, or getting worse quickly
        nl: Hevige pijn, of snel zieker worden
      - id: fever
        en: Fever with a weak immune system, in pregnancy, or after an operation or tropical trip
        nl: Koorts bij een lage weerstand, in de zwangerschap, of na een operatie of tropenreis
      - id: colour
        en: Yellow skin or eyes, or unexplained bruises or bleeding
        nl: Gele huid of ogen, of onverklaarde blauwe plekken of bloedingen
      - id: fluids
        en: Hardly drinking or peeing, or very thirsty and peeing a lot
        nl: Bijna niet drinken of plassen, of erg veel dorst en veel plassen
      - id: decline
        en: Clearly weaker or more muddled over the past days, or not safe at home
        nl: De afgelopen dagen duidelijk zwakker of warriger, of thuis niet veilig
      - id: swallowed
        en: Swallowed an object, or something is stuck in the nose or ear
        nl: Een voorwerp ingeslikt, of er zit iets vast in de neus of het oor

  - id: other_routine
    en: Which fits best?
    nl: Wat past het best?
    options:
      - id: today
        en: I am very worried, and it cannot wait until tomorrow
        nl: Ik ben erg ongerust, en het kan niet tot morgen wachten
        outcome: callPractice
      - id: changes
        en: Weight loss, a lump or another change that I cannot explain
        nl: Afvallen, een bult of een andere verandering die ik niet kan verklaren
        outcome: book
      - id: examination
        en: A complaint that needs to be looked at or talked through
        nl: Een klacht die bekeken of besproken moet worden
        outcome: book
      - id: question
        en: A question, or I need a form, referral or vaccination
        nl: Een vraag, of ik heb een formulier, verwijzing of vaccinatie nodig
        outcome: chat
