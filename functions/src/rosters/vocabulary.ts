/** The words of `text` in lower case, Latin ones without accents: "Father's_Name" has three. */
export function wordsOf(text: string): string[] {
  return (
    text
      .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
      .toLowerCase()
      .normalize('NFKD')
      .replace(/(?<=[a-z])\p{M}+/gu, '')
      .match(/[\p{L}\p{M}]+|\p{N}+|#/gu) ?? []
  );
}

const setOf = (...lines: string[]) => new Set(wordsOf(lines.join(' ')));

/** What class lists call things. A word that is also a common name has no place here. */
export const words = {
  name: setOf(
    'name names fullname displayname studentname nom noms nombre nombres nome nomes naam nama',
    'namen isim jina имя фио όνομα ονοματεπώνυμο नाम नाव নাম નામ ਨਾਮ பெயர் పేరు ಹೆಸರು പേര്',
    'نام اسم الاسم الإسم שם 姓名 名字 氏名 名前 이름 성명 ชื่อ',
  ),
  child: setOf(
    'student students pupil pupils learner learners child childs children kid kids candidate',
    'participant participants élève élèves alumno alumna alumnos estudiante estudiantes aluno',
    'alunos alunno schüler leerling siswa murid öğrenci uczeń ученик ученика छात्र छात्रा',
    'विद्यार्थी विद्यार्थ्याचे बच्चे ছাত্রের শিক্ষার্থীর மாணவர் طالب الطالب الطالبة التلميذ 学生 学生姓名',
    '學生姓名 生徒 학생',
  ),
  /** Says which part of a name, but only beside a word for "name". */
  firstPart: setOf('first given christian f'),
  middlePart: setOf('middle'),
  lastPart: setOf('last family second sur l famille العائلة'),
  firstName: setOf('firstname fname forename forenames prénom vorname voornaam ad adı imię 名'),
  middleName: setOf('middlename mname отчество'),
  lastName: setOf(
    'lastname lname surname apellido apellidos sobrenome cognome nachname familienname achternaam',
    'soyad soyadı nazwisko фамилия επώνυμο उपनाम आडनाव นามสกุล 姓 성',
  ),
  filler: setOf(
    'of the s and full complete legal display list de del du des l d do da completo complet y e et',
    'lengkap का की کا',
  ),
  group: setOf('boys girls'),
  otherPerson: setOf(
    'father fathers mother mothers parent parents guardian guardians mum mom dad carer teacher',
    'teachers tutor instructor coach principal sibling emergency père mère professeur padre madre',
    'profesor responsável vater mutter eltern lehrer родитель родителя отец мать учитель पिता माता',
    'अभिभावक शिक्षक वडिलांचे পিতার தந்தை والد والدہ ولدیت الأب الأم الأمر المعلم 家长 家长姓名 保護者 보호자',
  ),
  detail: setOf(
    '# no nr num number sr sl sno serial roll id reg admission class grade section level batch',
    'group school centre center age dob date birth birthday gender sex phone mobile tel contact',
    'whatsapp email mail address city town house fee fees paid status marks score remarks notes',
    'note comments user username login password nick nickname course subject signature edad',
    'klasse classe clase teléfono telefon कक्षा क्रमांक',
  ),
  /** What fills the columns beside the names. */
  value: setOf('m f male female boy girl yes no true false present absent paid unpaid nil null'),
  title: setOf(
    'class classes batch level grade section std term semester session school academy institute',
    'centre center abacus maths roster register attendance sheet students pupils names boys',
    'girls printed generated exported updated created prepared report signature confidential',
    'liste lista klasse classe clase список класс कक्षा सूची विद्यालय',
  ),
  total: setOf(
    'total totals subtotal count average strength summe gesamt итого всего कुल المجموع 合计',
  ),
  greeting: setOf(
    'hello hey dear thanks thank thx regards please pls kindly morning afternoon evening namaste',
    'warmly sincerely okay omitted deleted sent',
  ),
  /** Marks a sentence, when written in lower case among other words. */
  grammar: setOf(
    'the is are was were for of in on at with this that these here our my your we you they it has',
    'have be from and not',
  ),
};

export const hasAny = (found: string[], ...sets: Set<string>[]) =>
  found.some((word) => sets.some((set) => set.has(word)));

export const hasOnly = (found: string[], ...sets: Set<string>[]) =>
  found.length > 0 && found.every((word) => sets.some((set) => set.has(word)));
