-- The self-evaluation framework that every school starts with. Each school edits its own copy.

CREATE FUNCTION internal.add_default_framework(p_school_id uuid) RETURNS void LANGUAGE sql AS $$
  WITH item AS MATERIALIZED (
    SELECT gen_random_uuid() AS id, path::integer[], title, english_title FROM (VALUES
      ('{1}', 'الإدارة المدرسية', 'School leadership'),
      ('{1,1}', 'التخطيط', 'Planning'),
      ('{1,1,1}', 'للمدرسة خطة تشغيلية مبنية على تحليل واقعها', 'The operational plan rests on an analysis of the school'),
      ('{1,1,2}', 'يشارك المنسوبون في إعداد الخطة وتنفيذها', 'Staff help to write and carry out the plan'),
      ('{1,1,3}', 'تُتابَع الخطة بمؤشرات وتُطوَّر وفق نتائجها', 'The plan is tracked by indicators and revised by their results'),
      ('{1,2}', 'قيادة العملية التعليمية', 'Leading teaching and learning'),
      ('{1,2,1}', 'تتابع الإدارة التدريس بزيارات صفية وتغذية راجعة', 'Leaders visit lessons and give feedback'),
      ('{1,2,2}', 'ينتظم اليوم الدراسي وتُغطّى حصص الغائبين', 'The day runs on time and absent teachers are covered'),
      ('{1,2,3}', 'تعزز المدرسة القيم والانضباط والسلوك الإيجابي', 'The school promotes values, discipline and good behaviour'),
      ('{1,3}', 'المجتمع المدرسي', 'School community'),
      ('{1,3,1}', 'تسود المدرسة علاقات قائمة على الاحترام والتعاون', 'Relationships are respectful and cooperative'),
      ('{1,3,2}', 'تشارك الأسرة في متابعة تعلم أبنائها', 'Families take part in their children''s learning'),
      ('{1,3,3}', 'تبني المدرسة شراكات مجتمعية تخدم التعلم', 'Community partnerships support learning'),
      ('{1,4}', 'التطوير المؤسسي', 'Institutional development'),
      ('{1,4,1}', 'يُبنى التطوير المهني على احتياجات المنسوبين', 'Professional development follows staff needs'),
      ('{1,4,2}', 'تُجري المدرسة تقويمًا ذاتيًا منتظمًا بالشواهد', 'Self-evaluation is regular and based on evidence'),
      ('{1,4,3}', 'تُنفَّذ خطط التحسين ويُقاس أثرها', 'Improvement plans are carried out and their effect is measured'),
      ('{1,5}', 'حقوق المتعلم وحمايته', 'Learners'' rights and protection'),
      ('{1,5,1}', 'يعرف الطلاب حقوقهم وواجباتهم', 'Students know their rights and duties'),
      ('{1,5,2}', 'تطبق المدرسة إجراءات للوقاية من التنمر والإيذاء', 'Procedures prevent bullying and abuse'),
      ('{1,5,3}', 'تتوافر قنوات آمنة للشكوى وطلب المساعدة', 'There are safe ways to complain and ask for help'),
      ('{2}', 'التعليم والتعلم', 'Teaching and learning'),
      ('{2,1}', 'بناء خبرات التعلم', 'Building learning experiences'),
      ('{2,1,1}', 'تُخطَّط الدروس وفق نواتج التعلم المستهدفة', 'Lessons are planned around the intended outcomes'),
      ('{2,1,2}', 'تتنوع استراتيجيات التدريس وتراعي الفروق الفردية', 'Teaching strategies vary with students'' needs'),
      ('{2,1,3}', 'تُوظَّف التقنية ومصادر التعلم بفاعلية', 'Technology and learning resources are used well'),
      ('{2,1,4}', 'تنمي الأنشطة مهارات التفكير وترتبط بالحياة', 'Activities build thinking skills and relate to real life'),
      ('{2,2}', 'تقويم التعلم', 'Assessing learning'),
      ('{2,2,1}', 'تتنوع أساليب التقويم وأدواته', 'Assessment uses varied methods and tools'),
      ('{2,2,2}', 'يتلقى الطلاب تغذية راجعة منتظمة', 'Students receive regular feedback'),
      ('{2,2,3}', 'تُحلَّل النتائج وتُبنى عليها خطط علاجية وإثرائية', 'Results are analysed and guide support and enrichment'),
      ('{3}', 'نواتج التعلم', 'Learning outcomes'),
      ('{3,1}', 'التحصيل التعليمي', 'Academic achievement'),
      ('{3,1,1}', 'يتقن الطلاب مهارات القراءة والكتابة', 'Students master reading and writing'),
      ('{3,1,2}', 'يحقق الطلاب المستوى المتوقع في الرياضيات والعلوم', 'Students reach the expected level in mathematics and science'),
      ('{3,1,3}', 'تتحسن نتائج الطلاب من عام إلى آخر', 'Results improve from year to year'),
      ('{3,2}', 'التطور الشخصي والصحي والاجتماعي', 'Personal, health and social development'),
      ('{3,2,1}', 'يلتزم الطلاب بالمواظبة وقواعد السلوك', 'Students attend regularly and follow the code of conduct'),
      ('{3,2,2}', 'يمارس الطلاب عادات صحية سليمة', 'Students practise healthy habits'),
      ('{3,2,3}', 'يشارك الطلاب في الأنشطة والعمل التطوعي', 'Students take part in activities and volunteering'),
      ('{4}', 'البيئة المدرسية', 'School environment'),
      ('{4,1}', 'المبنى المدرسي', 'School building'),
      ('{4,1,1}', 'الفصول والمعامل مجهزة وتناسب أعداد الطلاب', 'Classrooms and laboratories are equipped and large enough'),
      ('{4,1,2}', 'المرافق مهيأة لذوي الإعاقة', 'Facilities are accessible to people with disabilities'),
      ('{4,1,3}', 'يحظى المبنى بنظافة وصيانة منتظمتين', 'The building is cleaned and maintained regularly'),
      ('{4,2}', 'الأمن والسلامة', 'Safety and security'),
      ('{4,2,1}', 'تتوافر تجهيزات السلامة وتُفحص دوريًا', 'Safety equipment is in place and inspected'),
      ('{4,2,2}', 'يتدرب الطلاب والمنسوبون على خطة الإخلاء', 'Students and staff practise evacuation'),
      ('{4,2,3}', 'يُضبط دخول الزوار وخروج الطلاب', 'Visitors'' entry and students'' exits are controlled')
    ) AS defaults (path, title, english_title)
  )
  INSERT INTO framework_item (id, school_id, parent_id, level, position, title, english_title)
  SELECT item.id, p_school_id, parent.id,
    (enum_range(NULL::framework_level))[cardinality(item.path)],
    item.path[cardinality(item.path)], item.title, item.english_title
  FROM item LEFT JOIN item AS parent ON parent.path = trim_array(item.path, 1)
$$;

CREATE FUNCTION internal.add_framework_to_school() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM internal.add_default_framework(NEW.id);
  RETURN NULL;
END $$;

CREATE TRIGGER add_framework AFTER INSERT ON school
  FOR EACH ROW EXECUTE FUNCTION internal.add_framework_to_school();

SELECT internal.add_default_framework(id) FROM school;
