// What keepers call things in their own spreadsheets, whichever language the app is in. Case and accents don't matter.

/** A heading with words of several roles takes the first: "food weight" is food, and "bird weight" is weight. */
export const HEADING_WORDS = {
    date: `date dates day datetime timestamp datum data fecha dato día jour tag päivä päivämäärä pvm tarih tanggal tarikh
        ngày ημερομηνία дата תאריך التاريخ تاريخ तारीख दिनांक วันที่ 날짜 일자 日付 日時 年月日 日期`,
    food: `food feed intake futter nourriture comida alimento cibo voer foder pokarm корм 餌 えさ エサ ごはん 食事量 食量 먹이`,
    species: `species breed art espèce especie specie soort gatunek druh laji вид 種類 鳥種 品种 品種`,
    note: `note notes comment comments remark remarks memo observation observations notiz notizen bemerkung bemerkungen
        kommentar commentaire commentaires remarque remarques nota notas comentario comentarios observaciones observações
        commento opmerking opmerkingen notitie notat anteckning anteckningar uwagi notatka poznámka poznámky megjegyzés
        napomena muistiinpano notlar catatan σημειώσεις заметка заметки примечание комментарий примітка הערה הערות ملاحظة
        ملاحظات टिप्पणी หมายเหตุ 메모 비고 メモ 備考 コメント 备注 備註`,
    condition: `condition health zustand befinden état estado condizione состояние 体調 状态 狀態 컨디션`,
    song: `song singing gesang chant canto zang пение さえずり 鳴き声`,
    weight: `weight weights wt mass bodyweight gewicht körpergewicht poids peso pes masse massa masa vægt vekt vikt paino
        waga váha hmotnost hmotnosť súly testsúly težina greutate ağırlık berat nặng βάρος вес масса вага משקל الوزن وزن
        वजन वज़न น้ำหนัก 체중 몸무게 무게 体重 體重 重量`,
    bird: `bird name pet parrot animal vogel oiseau nom ave pájaro nombre nome uccello pássaro naam navn namn nimi ptak
        imię jméno meno név ime nume isim nama tên όνομα птица имя кличка שם الاسم नाम ชื่อ 이름 名前 鳥 鸟 名字`,
} as const;

/** These add nothing to a heading's meaning. */
export const FILLER_WORDS = `in en em of the s body level eaten amount time heure hora daily morning evening am pm cân badan`;

/** A column of numbers with one of these in its heading is not a bird. */
export const NOT_BIRD_WORDS = `% change diff difference gain loss average avg mean total sum target goal ideal trend fat bmi
    age days week weeks month year no nr id index row temp temperature humidity differenz alter écart moyenne diferencia
    edad promedio разница возраст 差分 前日比 増減 日数 日齢 平均 合計 気温 室温 湿度`;

export const UNIT_WORDS = {
    g: 'g gr gm gms gram grams gramm gramme grammes gramos gramas grammi г гр غ غرام جم גרם กรัม 그램 グラム 克 公克',
    kg: 'kg kgs kilogram kilograms kilogramm kilos кг كغ 公斤 千克',
    oz: 'oz ounce ounces',
    lb: 'lb lbs pound pounds',
} as const;

/** What stands in a cell where nothing was measured. */
export const NO_VALUE = /^(|[-–—?.x]|--+|#?n\/?a|n\.a\.|nan|null|none|not weighed)$/i;

/** These may stand between the parts of a date. */
export const DATE_FILLER_WORDS = 'st nd rd th of at er de del à um г р r 年 月 日 년 월 일';
