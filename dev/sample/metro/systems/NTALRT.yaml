lines:
  - id: K
    name: 安坑輕軌 | Ankeng LRT
    colour: '#9E925E'
    headways: lightRail
    routes:
      K-1: K01-K09
      K-2: K06-K09
    stations: |
      K01 24.94632,121.48964 雙城 Shuangcheng
      K02 24.95076,121.49386 玫瑰中國城 Rose China Town
      K03 24.95447,121.50467 台北小城 Taipei Xiaocheng
      K04 24.95446,121.50480 耕莘安康院區 Cardinal Tien Hospital An Kang Branch
      K05 24.95550,121.51039 景文科大 Jinwen University of Science and Technology
      K06 24.96521,121.51729 安康 Ankang
      K07 24.97235,121.51951 陽光運動公園 Sunshine Sports Park
      K08 24.98348,121.51844 新和國小 Xinhe Elementary School
      K09 24.98433,121.52725 十四張 Shisizhang
